import type { FlyerPage, Hotspot } from '@grocery/core/catalog/flyer';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useServices } from '../../services';
import { useColours } from '../../ui/theme';
import { type Fit, fitInto, type Frame, hotspotAt } from './geometry';
import { followsTouch, pageGestures } from './gestures';
import { HotspotButton } from './HotspotButton';
import { MissingPage, usePictureFailure } from './MissingPage';
import { placementNow, usePlacement } from './use-placement';
import { type Reading, wholePage } from './use-reading';

interface Props {
  page: FlyerPage;
  index: number;
  reading: Reading;
  currency: string;
  frame: Frame;
  position: SharedValue<number>;
}

const doubleTapScale = 2.5;
/** A pinch that ends below this was meant to show the whole page. */
const leastZoom = 1.15;

export function ZoomablePage({ page, index, reading, currency, frame, position }: Props) {
  const { api } = useServices();
  const colours = useColours();
  const { failed, fail, retry } = usePictureFailure();
  const { offers, lastIndex, turnTo, zoomTo, choose } = reading;
  const isCurrent = index === reading.index;

  const fit = useMemo(() => fitInto(frame, page), [frame, page]);
  const hotspots = useMemo(
    () => (failed ? [] : page.hotspots.filter(({ offerId }) => offers.has(offerId))),
    [failed, page, offers],
  );
  const chosen = isCurrent
    ? hotspots.find(({ offerId }) => offerId === reading.chosen?.id)
    : undefined;
  const live = usePlacement(fit, isCurrent ? reading.zoom : wholePage, chosen);
  const { x, y, scale } = live;
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  const liftedAtMs = useSharedValue(0);
  const gesture = useMemo(
    () =>
      pageGestures({
        fit,
        live,
        index,
        lastIndex,
        position,
        liftedAtMs,
        areTapsEnabled: !failed,
        onTurn: turnTo,
        onPinched: (reached) => zoomTo({ scale: reached < leastZoom ? 1 : reached }),
        onDoubleTap: (focus) => zoomTo({ scale: live.scale.get() > 1 ? 1 : doubleTapScale, focus }),
        onTap: (point) => choose(hotspotAt(fit, placementNow(live), hotspots, point)?.offerId),
      }),
    [fit, live, index, lastIndex, position, liftedAtMs, failed, turnTo, zoomTo, choose, hotspots],
  );

  function press(offerId: string): void {
    if (!followsTouch(liftedAtMs)) choose(offerId);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        {failed ? (
          <MissingPage
            onRetry={retry}
            onShowList={() => reading.setAsList(true)}
            reachable={isCurrent}
          />
        ) : (
          <Animated.View
            style={[
              styles.page,
              { width: fit.width, height: fit.height, backgroundColor: colours.line },
              placed,
            ]}
          >
            <Image
              alt=""
              accessibilityLabel=""
              source={api.pictureUrl(page.imageUrl)}
              placeholder={api.pictureUrl(page.thumbnailUrl)}
              placeholderContentFit="fill"
              contentFit="fill"
              // Every pixel is needed once she zooms in.
              allowDownscaling={false}
              loading="eager"
              draggable={false}
              onError={fail}
              style={StyleSheet.absoluteFill}
            />
            {chosen && <Spotlight fit={fit} hotspot={chosen} />}
            {hotspots.map((hotspot, at) => {
              const offer = offers.get(hotspot.offerId);
              return (
                offer && (
                  <HotspotButton
                    key={at}
                    hotspot={hotspot}
                    offer={offer}
                    currency={currency}
                    fit={fit}
                    scale={scale}
                    chosen={hotspot === chosen}
                    reachable={isCurrent}
                    onPress={() => press(offer.id)}
                  />
                )
              );
            })}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

/** Dims all of the page but one hotspot. */
function Spotlight({
  fit: { width, height },
  hotspot: { x, y, w, h },
}: {
  fit: Fit;
  hotspot: Hotspot;
}) {
  const around = {
    borderColor: useColours().scrim,
    borderLeftWidth: x * width,
    borderTopWidth: y * height,
    borderRightWidth: Math.max(0, 1 - x - w) * width,
    borderBottomWidth: Math.max(0, 1 - y - h) * height,
  };
  return <View style={[StyleSheet.absoluteFill, styles.spotlight, around]} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  page: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  spotlight: { opacity: 0.7, pointerEvents: 'none' },
});
