import { normalise } from '@grocery/core/matching/text';
import Navigation from 'lucide-react-native/icons/navigation';
import StoreGlyph from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStores } from '../../data/catalog/stores';
import { useProfile } from '../../data/shopper/hooks';
import type { HeaderProps } from '../../navigation/Header';
import { Screen } from '../../navigation/Screen';
import { toggled } from '../../stores/toggled';
import { useChangeAnnouncement } from '../../ui/announcements';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { keyboardScrollProps } from '../../ui/keyboard';
import { LoadFailed } from '../../ui/LoadFailed';
import { Loading } from '../../ui/Loading';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { StoreTile } from './StoreTile';
import { useNearestFirst } from './use-nearest-first';

const filterFromStores = 12;

interface Props extends HeaderProps {
  intro?: string;
  doneLabel: string;
  onDone: (storeIds: string[]) => void;
  /** Shown below the stores. */
  children?: ReactNode;
}

export function StorePicker({ intro, doneLabel, onDone, children, ...header }: Props) {
  const { t } = useTranslation();
  const { data: stores, failed, retry } = useStores();
  const { control } = useForm({ defaultValues: { storeIds: useProfile().storeIds } });
  const { field } = useController({ control, name: 'storeIds' });
  const [filter, setFilter] = useState('');
  const nearest = useNearestFirst(stores ?? []);
  const width = useWindowDimensions().width < 600 ? '50%' : '25%';
  // A store that has closed since she chose it does not count.
  const chosenIds = field.value.filter((id) => stores?.some((store) => store.id === id));
  const shown = nearest.sorted.filter(({ store }) =>
    normalise(store.name).includes(normalise(filter)),
  );
  const locationText =
    nearest.state === 'unasked' || nearest.state === 'asking'
      ? undefined
      : t(`stores.location.${nearest.state}`);
  useChangeAnnouncement(locationText);

  function renderContent() {
    if (!stores) return failed ? <LoadFailed onRetry={retry} /> : <Loading />;
    if (stores.length === 0) {
      return (
        <EmptyState glyph={StoreGlyph} title={t('stores.none')} text={t('stores.noneHint')}>
          <Button kind="tinted" label={t('common.tryAgain')} onPress={retry} />
        </EmptyState>
      );
    }
    return (
      <ScrollView {...keyboardScrollProps} contentContainerStyle={styles.page}>
        {intro ? <Text>{intro}</Text> : null}
        {stores.length >= filterFromStores && (
          <TextField
            hideLabel
            label={t('stores.find')}
            placeholder={t('stores.find')}
            autoCorrect={false}
            enterKeyHint="search"
            value={filter}
            onChangeText={setFilter}
            error={shown.length === 0 ? t('stores.noneNamed') : undefined}
          />
        )}
        <Button
          small
          kind="tinted"
          glyph={Navigation}
          label={t('stores.useLocation')}
          busy={nearest.state === 'asking'}
          onPress={nearest.ask}
          style={styles.locate}
        />
        {locationText !== undefined && (
          <Text role="status" variant="detail">
            {locationText}
          </Text>
        )}
        <View style={styles.grid}>
          {shown.map(({ store, km }) => (
            <View key={store.id} style={[styles.cell, { width }]}>
              <StoreTile
                store={store}
                km={km}
                chosen={chosenIds.includes(store.id)}
                onPress={() => field.onChange(toggled(chosenIds, store.id))}
              />
            </View>
          ))}
        </View>
        {children}
      </ScrollView>
    );
  }

  return (
    <Screen
      {...header}
      footer={
        <Button
          label={doneLabel}
          disabled={chosenIds.length === 0}
          onPress={() => onDone(chosenIds)}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.m, padding: space.l },
  locate: { alignSelf: 'flex-start' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
