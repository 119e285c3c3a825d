import type { Hotspot } from '@grocery/core/catalog/flyer';
import { useEffect, useMemo } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { type Fit, type Placement, type Point, revealing, zoomedAbout } from './geometry';

export const glide = { duration: 240, easing: Easing.out(Easing.cubic) };

/** The zoom that she asked for: about a point of the frame, or else about its middle. */
export interface Zoom {
  scale: number;
  focus?: Point;
}

export type LivePlacement = Record<keyof Placement, SharedValue<number>>;

export function placementNow({ x, y, scale }: LivePlacement): Placement {
  'worklet';
  return { x: x.get(), y: y.get(), scale: scale.get() };
}

/** A page's placement, which fingers move at once, and which glides to each new zoom or choice. */
export function usePlacement(fit: Fit, zoom: Zoom, chosen: Hotspot | undefined): LivePlacement {
  const { frame } = fit;
  const x = useSharedValue((frame.width - fit.width) / 2);
  const y = useSharedValue((frame.height - fit.height) / 2);
  const scale = useSharedValue(1);

  useEffect(() => {
    const middle = { x: frame.width / 2, y: frame.visibleHeight / 2 };
    const zoomed = zoomedAbout(
      fit,
      placementNow({ x, y, scale }),
      zoom.scale,
      zoom.focus ?? middle,
    );
    const goal = chosen ? revealing(fit, zoomed, chosen) : zoomed;
    x.set(withTiming(goal.x, glide));
    y.set(withTiming(goal.y, glide));
    scale.set(withTiming(goal.scale, glide));
  }, [fit, frame, zoom, chosen, x, y, scale]);

  return useMemo(() => ({ x, y, scale }), [x, y, scale]);
}
