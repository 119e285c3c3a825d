import type { FlyerPage, Hotspot } from '@grocery/core/catalog/flyer';
import { clamp } from 'react-native-reanimated';

export const maxScale = 6;
const revealMargin = 8;

export interface Point {
  x: number;
  y: number;
}

/** The room for a page. An offer's card hides its foot, without making the page any smaller. */
export interface Frame {
  width: number;
  height: number;
  visibleHeight: number;
}

/** A page's size when the whole of it fits a frame. */
export interface Fit {
  frame: Frame;
  width: number;
  height: number;
}

/** How far a page is zoomed, and where its top left corner lies in the frame. */
export interface Placement extends Point {
  scale: number;
}

export function fitInto(
  frame: Frame,
  { widthPx, heightPx }: Pick<FlyerPage, 'widthPx' | 'heightPx'>,
): Fit {
  const share = Math.min(frame.width / widthPx, frame.height / heightPx);
  return { frame, width: widthPx * share, height: heightPx * share };
}

function travel(length: number, room: number, visible: number): [least: number, most: number] {
  'worklet';
  const most = Math.max(0, (room - length) / 2);
  return [Math.min(most, visible - length), most];
}

/** Where the corner may lie: a small page stays centred, and a large one leaves no gap. */
export function limitsAt({ frame, width, height }: Fit, scale: number) {
  'worklet';
  return {
    x: travel(width * scale, frame.width, frame.width),
    y: travel(height * scale, frame.height, frame.visibleHeight),
  };
}

export function withinLimits(fit: Fit, { x, y, scale }: Placement): Placement {
  'worklet';
  const limits = limitsAt(fit, scale);
  return { x: clamp(x, limits.x[0], limits.x[1]), y: clamp(y, limits.y[0], limits.y[1]), scale };
}

/** Zooms so that what lies under `focus` stays there. */
export function zoomedAbout(fit: Fit, from: Placement, wanted: number, focus: Point): Placement {
  'worklet';
  const scale = clamp(wanted, 1, maxScale);
  const growth = scale / from.scale;
  return withinLimits(fit, {
    x: focus.x - (focus.x - from.x) * growth,
    y: focus.y - (focus.y - from.y) * growth,
    scale,
  });
}

function shiftIntoView(start: number, length: number, room: number): number {
  const shifts = [revealMargin - start, room - revealMargin - start - length];
  return clamp(0, Math.min(...shifts), Math.max(...shifts));
}

/** Moves a page no further than it takes to show a hotspot. */
export function revealing(fit: Fit, { x, y, scale }: Placement, hotspot: Hotspot): Placement {
  const width = fit.width * scale;
  const height = fit.height * scale;
  return withinLimits(fit, {
    x: x + shiftIntoView(x + hotspot.x * width, hotspot.w * width, fit.frame.width),
    y: y + shiftIntoView(y + hotspot.y * height, hotspot.h * height, fit.frame.visibleHeight),
    scale,
  });
}

/** The hotspot under a point of the frame. Of two that overlap it is the smaller, or that could never be tapped. */
export function hotspotAt(
  fit: Fit,
  placement: Placement,
  hotspots: readonly Hotspot[],
  point: Point,
): Hotspot | undefined {
  const across = (point.x - placement.x) / (fit.width * placement.scale);
  const down = (point.y - placement.y) / (fit.height * placement.scale);
  return hotspots
    .filter(({ x, y, w, h }) => across >= x && across <= x + w && down >= y && down <= y + h)
    .sort((a, b) => a.w * a.h - b.w * b.h)[0];
}
