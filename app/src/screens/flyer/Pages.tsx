import type { FlyerPage } from '@grocery/core/catalog/flyer';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, Platform, StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useColours } from '../../ui/theme';
import type { Frame } from './geometry';
import { glide } from './use-placement';
import type { Reading } from './use-reading';
import { ZoomablePage } from './ZoomablePage';

interface Props {
  pages: FlyerPage[];
  reading: Reading;
  currency: string;
}

/** The current page, with its two neighbours loaded and waiting at either side. */
export function Pages({ pages, reading, currency }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const [frame, setFrame] = useState<Frame>();
  const position = useSharedValue(reading.index);
  useEffect(() => position.set(withTiming(reading.index, glide)), [position, reading.index]);

  function measure({
    nativeEvent: {
      layout: { width, height },
    },
  }: LayoutChangeEvent): void {
    // In a browser, a screen has no size while another lies over it.
    if (width === 0 || height === 0) return;
    const underCard = reading.chosen && frame?.width === width ? frame.height : 0;
    setFrame({ width, height: Math.max(height, underCard), visibleHeight: height });
  }

  return (
    <View
      role="group"
      aria-label={t('flyers.flyer')}
      onLayout={measure}
      style={[styles.pages, styles.clipped, { backgroundColor: colours.panel }]}
    >
      {frame &&
        pages.map(
          (page, index) =>
            Math.abs(index - reading.index) <= 1 && (
              <Slot
                key={page.id}
                index={index}
                position={position}
                width={frame.width}
                hidden={index !== reading.index}
              >
                <ZoomablePage
                  page={page}
                  index={index}
                  reading={reading}
                  currency={currency}
                  frame={frame}
                  position={position}
                />
              </Slot>
            ),
        )}
    </View>
  );
}

interface SlotProps {
  index: number;
  position: SharedValue<number>;
  width: number;
  hidden: boolean;
  children: ReactNode;
}

function Slot({ index, position, width, hidden, children }: SlotProps) {
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={hidden} style={[StyleSheet.absoluteFill, styles.clipped, shifted]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  clipped: {
    overflow: 'hidden',
    // A browser scrolls what is only hidden, to show a hotspot that gets the keyboard's focus.
    ...Platform.select({ web: { overflowX: 'clip', overflowY: 'clip' } }),
  },
});
