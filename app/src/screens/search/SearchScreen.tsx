import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, type TextInput, View } from 'react-native';
import { searchLimit, useSearch } from '../../data/catalog/search';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { OfferList } from '../../offers/OfferList';
import { StoreFilter } from '../../stores/StoreFilter';
import { useChangeAnnouncement } from '../../ui/announcements';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { space, useColours } from '../../ui/theme';
import { WatchButton } from '../../watch/WatchButton';
import { SearchIdeas } from './SearchIdeas';

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const [text, setText] = useState(route.params?.q ?? '');
  const [allStores, setAllStores] = useState(false);
  const results = useSearch(text, { allStores });
  const { query } = results;
  useEffect(() => navigation.setParams({ q: query || undefined }), [navigation, query]);

  function clear(): void {
    setText('');
    field.current?.focus();
  }

  function pick(idea: string): void {
    setText(idea);
    Keyboard.dismiss();
  }

  return (
    <Screen
      title={t('common.search')}
      field={
        <TextField
          ref={field}
          hideLabel
          autoFocus
          role="searchbox"
          label={t('search.field')}
          placeholder={t('search.field')}
          enterKeyHint="search"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          trailing={
            text !== '' && (
              <IconButton glyph={X} colour="detail" label={t('search.clear')} onPress={clear} />
            )
          }
        />
      }
    >
      {text.trim() === '' ? (
        <SearchIdeas onPick={pick} />
      ) : (
        <>
          <Row wrap style={styles.bar}>
            <StoreFilter allStores={allStores} onChange={setAllStores} />
            <Progress loading={results.loading} count={results.data?.length} />
          </Row>
          <Divider />
          <OfferList
            key={results.data?.map(({ id }) => id).join()}
            offers={results}
            header={
              <>
                <WatchButton named small kind="plain" term={query} style={styles.watch} />
                <Divider />
              </>
            }
            empty={
              <EmptyState
                glyph={SearchX}
                title={t('search.none', { query })}
                text={t('search.noneHint')}
              >
                <WatchButton named kind="main" term={query} />
                {!allStores && (
                  <Button
                    small
                    kind="plain"
                    label={t('offers.allStores')}
                    onPress={() => setAllStores(true)}
                  />
                )}
              </EmptyState>
            }
          />
        </>
      )}
    </Screen>
  );
}

function Progress({ loading, count }: { loading: boolean; count?: number }) {
  const { t } = useTranslation();
  const colours = useColours();

  function formatResultCount(): string | undefined {
    if (loading || count === undefined) return undefined;
    return count < searchLimit
      ? t('search.found', { count })
      : t('search.firstFound', { number: count });
  }

  const resultCountText = formatResultCount();
  useChangeAnnouncement(resultCountText);
  return (
    <View role="status">
      {loading ? (
        <ActivityIndicator
          aria-label={t('search.searching')}
          animating={Boolean(count)}
          color={colours.action}
        />
      ) : (
        <Text variant="detail">{resultCountText}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', paddingHorizontal: space.l, paddingVertical: space.xs },
  watch: { justifyContent: 'flex-start' },
});
