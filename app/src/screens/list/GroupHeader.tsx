import type { ListGroup } from '@grocery/core/shopper/list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../data/catalog/stores';
import { useFormats } from '../../i18n/formats';
import { StoreMark } from '../../stores/StoreMark';
import { Price } from '../../ui/Price';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { space, useColours } from '../../ui/theme';

export function GroupHeader({ group }: { group: ListGroup }) {
  const { t } = useTranslation();
  const colours = useColours();
  const formats = useFormats();
  const { store, entries, total, boughtTotal, boughtCount, unpricedCount } = group;
  const mark = useStore(group.storeId) ?? store;
  const notes = [
    t('list.bought', { bought: boughtCount, all: entries.length }),
    store &&
      boughtTotal !== null &&
      t('list.soFar', { price: formats.money(boughtTotal, store.currency) }),
    total !== null && unpricedCount > 0 && t('list.unpriced', { number: unpricedCount }),
  ];
  return (
    <View style={{ backgroundColor: colours.panel }}>
      <Row gap="m" style={styles.row}>
        {mark && <StoreMark store={mark} size={36} />}
        <View style={styles.grow}>
          <Row accessible role="heading" aria-level={2}>
            <Text variant="heading" numberOfLines={2} style={styles.grow}>
              {store?.name ?? t('list.anyStore')}
            </Text>
            {store && total !== null && <Price amount={total} currency={store.currency} />}
          </Row>
          <Text variant="detail">{notes.filter(Boolean).join(' · ')}</Text>
        </View>
      </Row>
      <View style={{ backgroundColor: colours.line }}>
        <View
          style={{
            height: 3,
            width: `${(100 * boughtCount) / entries.length}%`,
            backgroundColor: colours.action,
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.l, paddingVertical: space.s },
  grow: { flex: 1 },
});
