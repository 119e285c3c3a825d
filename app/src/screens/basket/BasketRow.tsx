import { maxQuantity } from '@grocery/core/shopper/fields';
import type { BasketItem } from '@grocery/core/shopper/records';
import Grip from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useBasketActions } from '../../data/shopper/hooks';
import { TermPicture } from '../../terms/TermPicture';
import { Icon } from '../../ui/Icon';
import { Stepper } from '../../ui/Stepper';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space, target, useColours } from '../../ui/theme';
import { useRemoveItem } from './use-remove-item';

interface Props {
  item: BasketItem;
  /** Just added, or being dragged. */
  marked: boolean;
  onDrag: () => void;
  onEdit: (id: string) => void;
}

export const BasketRow = memo(function BasketRow({ item, marked, onDrag, onEdit }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const { setQuantity } = useBasketActions();
  const remove = useRemoveItem();
  const { id, term, quantity } = item;
  return (
    <SwipeToDelete onDelete={() => remove(item)}>
      <View
        style={[
          styles.row,
          { borderColor: colours.line },
          marked && { backgroundColor: colours.actionTint },
        ]}
      >
        <Tap aria-label={t('basket.edit', { term })} onPress={() => onEdit(id)} style={styles.term}>
          <TermPicture term={term} size={36} />
          <Text variant="strong" style={styles.words}>
            {term}
          </Text>
        </Tap>
        <Stepper
          name={term}
          value={quantity}
          max={maxQuantity}
          onChange={(value) => setQuantity(id, value)}
        />
        {/* No button: it acts on the first touch, and the item's sheet moves it for those who cannot drag. */}
        <View
          role="img"
          aria-label={t('basket.drag', { term })}
          onStartShouldSetResponder={() => true}
          onResponderGrant={onDrag}
          style={styles.handle}
        >
          <Icon glyph={Grip} colour="outline" size={20} />
        </View>
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  term: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: 10,
    paddingLeft: space.l,
  },
  words: { flex: 1, minWidth: 0 },
  handle: {
    width: target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    // Otherwise the browser takes the touch for scrolling.
    ...Platform.select({ web: { touchAction: 'none' } }),
  },
});
