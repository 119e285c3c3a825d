import type { BasketItem } from '@grocery/core/shopper/records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { radius, space, useColours } from '../../ui/theme';

interface Props {
  item: BasketItem;
  stocked: boolean;
  /** Beside the term. */
  notes: ReactNode;
  actions: ReactNode;
  children: ReactNode;
}

/** A basket term with the store's offer in `children`. Without an offer, it is a single row. */
export function ItemSection({
  item: { term, quantity },
  stocked,
  notes,
  actions,
  children,
}: Props) {
  const colours = useColours();
  const stop = stocked
    ? { backgroundColor: colours.action, borderColor: colours.action }
    : { borderColor: colours.outline };
  return (
    <View role="group" aria-label={term} style={[styles.section, !children && styles.singleRow]}>
      <Row wrap style={styles.shrink}>
        <Row style={styles.shrink}>
          <View style={[styles.stop, stop]} />
          <Text role="heading" variant="strong" style={styles.shrink}>
            {quantity > 1 ? `${term} × ${quantity}` : term}
          </Text>
        </Row>
        {notes}
      </Row>
      {children}
      <Row wrap style={styles.actions}>
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
  singleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stop: { width: 14, height: 14, borderWidth: 3, borderRadius: radius.pill },
  actions: { justifyContent: 'flex-end' },
  shrink: { flexShrink: 1, minWidth: 0 },
});
