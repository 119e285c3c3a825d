import type { Hotspot } from '@grocery/core/catalog/flyer';
import type { Offer } from '@grocery/core/catalog/offer';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSavedEntry } from '../../data/shopper/hooks';
import { offerTitle } from '../../offers/offer-wording';
import { usePriceWording } from '../../offers/price-wording';
import { Icon } from '../../ui/Icon';
import { radius, space, useColours } from '../../ui/theme';
import type { Fit } from './geometry';

interface Props {
  hotspot: Hotspot;
  offer: Offer;
  currency: string;
  fit: Fit;
  scale: SharedValue<number>;
  chosen: boolean;
  /** False on the pages that wait beside the current one. */
  reachable: boolean;
  onPress: () => void;
}

/** A product on the page. A stop in its corner shows that it can be tapped, and a tick that it is saved. */
export function HotspotButton({
  hotspot,
  offer,
  currency,
  fit,
  scale,
  chosen,
  reachable,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const { headline, per } = usePriceWording()(offer, currency);
  const saved = useSavedEntry(offer.id) !== undefined;
  const sameAtAnyZoom = useAnimatedStyle(() => ({ transform: [{ scale: 1 / scale.get() }] }));
  const { x, y, w, h } = hotspot;
  const box = {
    left: x * fit.width,
    top: y * fit.height,
    width: w * fit.width,
    height: h * fit.height,
  };
  return (
    <Pressable
      role="button"
      aria-label={[offerTitle(offer), headline + per, saved && t('offers.saved')]
        .filter(Boolean)
        .join(', ')}
      aria-expanded={chosen}
      disabled={!reachable}
      onPress={onPress}
      style={({ pressed }) => [
        styles.hotspot,
        box,
        saved && { backgroundColor: `${colours.tick}26` },
        pressed && { backgroundColor: `${colours.header}26` },
      ]}
    >
      <Animated.View style={[styles.corner, sameAtAnyZoom]}>
        {saved ? (
          <View
            style={[styles.tick, { backgroundColor: colours.tick, borderColor: colours.paper }]}
          >
            <Icon glyph={Check} colour="paper" size={18} />
          </View>
        ) : (
          <View
            style={[styles.stop, { backgroundColor: colours.paper, borderColor: colours.header }]}
          />
        )}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  hotspot: { position: 'absolute' },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: space.xs,
    transformOrigin: 'right top',
    pointerEvents: 'none',
  },
  tick: { padding: 3, borderWidth: 2, borderRadius: radius.pill },
  stop: { width: 12, height: 12, borderWidth: 3, borderRadius: radius.pill },
});
