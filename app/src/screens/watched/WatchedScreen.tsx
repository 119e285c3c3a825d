import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRefresh } from '../../data/catalog/status';
import { usePushPermission } from '../../data/push/PushProvider';
import { useStartWatching } from '../../data/push/start-watching';
import { useWatched } from '../../data/shopper/hooks';
import { useNow } from '../../data/use-now';
import { Screen } from '../../navigation/Screen';
import { TermForm } from '../../terms/TermForm';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { toastRoom } from '../../ui/Toast';
import { WatchedRow } from './WatchedRow';

export function WatchedScreen() {
  const { t } = useTranslation();
  const items = useWatched();
  const startWatching = useStartWatching();
  const { status } = usePushPermission();
  const refresh = useRefresh();
  const now = useNow();
  // The newest stands right under the field, where she sees it arrive.
  const rows = useMemo(() => [...items].reverse(), [items]);

  return (
    <Screen place="tab" title={t('common.tabs.Watched')}>
      {status === 'unsupported' && items.some(({ notify }) => notify) && (
        <Banner glyph={BellOff} text={t('watched.unsupported')} />
      )}
      <TermForm
        label={t('watched.field')}
        placeholder={t('watched.placeholder')}
        suggestBesides={items.map(({ term }) => term)}
        onAdd={(typed) => typed.flatMap(({ term }) => startWatching(term) ?? [])}
      />
      {rows.length === 0 ? (
        <EmptyState glyph={Bell} title={t('watched.empty')} text={t('watched.emptyHint')} />
      ) : (
        <FlashList
          {...refresh}
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <WatchedRow item={item} now={now} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: toastRoom } });
