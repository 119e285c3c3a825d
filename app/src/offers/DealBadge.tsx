import type { Deal } from '@grocery/core/catalog/deal';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../ui/Text';
import { radius, space, useColours } from '../ui/theme';

interface Props {
  deal: Deal;
  large?: boolean;
  /** Where it lies on the offer's picture. */
  style: StyleProp<ViewStyle>;
}

/** The discount: filled yellow for a real cut, hollow for one that the store only claims. */
export function DealBadge({ deal: { type, percent }, large, style }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const look =
    type === 'real'
      ? { backgroundColor: colours.saving, borderColor: colours.saving }
      : { backgroundColor: colours.ground, borderColor: colours.outline };
  return (
    <View style={[styles.badge, large && styles.large, look, style]}>
      <Text
        variant={large ? 'price' : 'label'}
        colour={type === 'real' ? 'onSaving' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {t('offers.percentOff', { percent })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', borderWidth: 1, borderRadius: radius.pill, paddingHorizontal: 6 },
  large: { paddingHorizontal: space.m, paddingVertical: space.xs },
});
