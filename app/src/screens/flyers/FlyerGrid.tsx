import { dayIn } from '@grocery/core/catalog/day';
import type { Flyer } from '@grocery/core/catalog/flyer';
import { standingOn } from '@grocery/core/catalog/standing';
import type { Store } from '@grocery/core/catalog/store';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRefresh } from '../../data/catalog/status';
import { useNow } from '../../data/use-now';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { FlyerTile } from './FlyerTile';

interface Props {
  flyers: Flyer[];
  stores: Store[];
  empty: ReactElement;
}

interface Tile {
  flyer: Flyer;
  store: Store;
}

const threeColumnsFromWidth = 600;

function inRows<Item>(items: Item[], columns: number): Item[][] {
  return items.flatMap((_, at) => (at % columns === 0 ? [items.slice(at, at + columns)] : []));
}

/** The current flyers, and under a heading those that have not begun. */
export function FlyerGrid({ flyers, stores, empty }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const refresh = useRefresh();
  const listRef = useRef<SectionList<Tile[]>>(null);
  useScrollToTop(listRef);
  const columns = useWindowDimensions().width >= threeColumnsFromWidth ? 3 : 2;

  const tiles = flyers.flatMap((flyer) => {
    const store = stores.find(({ id }) => id === flyer.storeId);
    return store ? { flyer, store, standing: standingOn(flyer, dayIn(store.timeZone, now)) } : [];
  });
  const sections = ['current', 'coming']
    .map((key) => ({
      key,
      data: inRows(
        tiles.filter(({ standing }) => standing === key),
        columns,
      ),
    }))
    .filter(({ data }) => data.length > 0);
  if (sections.length === 0) return empty;
  return (
    <SectionList
      {...refresh}
      ref={listRef}
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.grid}
      renderSectionHeader={({ section }) =>
        section.key === 'coming' ? (
          <Text role="heading" aria-level={2} variant="heading" style={styles.cell}>
            {t('flyers.coming')}
          </Text>
        ) : null
      }
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map(({ flyer, store }) => (
            <View key={flyer.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
              <FlyerTile flyer={flyer} store={store} />
            </View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { padding: space.s },
  row: { flexDirection: 'row', marginBottom: space.s },
  cell: { padding: space.s },
});
