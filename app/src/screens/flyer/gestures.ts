import { Gesture, PointerType } from 'react-native-gesture-handler';
import {
  clamp,
  makeMutable,
  type SharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  type Fit,
  limitsAt,
  type Placement,
  type Point,
  withinLimits,
  zoomedAbout,
} from './geometry';
import { glide, type LivePlacement, placementNow } from './use-placement';

const secondTapWithinMs = 250;
/** A swipe turns the page once it has come this far, or would within a moment. */
const turningDistance = 90;
const momentSeconds = 0.15;
const pressFollowsLiftMs = 500;
/** In a browser, a key on a hotspot also arrives as a tap, at no true place. */
const byKey = PointerType.KEY;

interface Parts {
  fit: Fit;
  live: LivePlacement;
  index: number;
  lastIndex: number;
  /** The page that fills the frame, with a fraction while one gives way to the next. */
  position: SharedValue<number>;
  /** When a finger or the mouse last left the page. */
  liftedAtMs: SharedValue<number>;
  /** False while the placeholder is shown, so that a tap on its buttons is not also a tap on the page. */
  areTapsEnabled: boolean;
  onTurn: (index: number) => void;
  onPinched: (scale: number) => void;
  onDoubleTap: (point: Point) => void;
  onTap: (point: Point) => void;
}

function place(live: LivePlacement, { x, y, scale }: Placement): void {
  'worklet';
  live.x.set(x);
  live.y.set(y);
  live.scale.set(scale);
}

/** Moves the page. A drag that begins at the page's edge, as any does unzoomed, pulls in the next. */
function drag({ fit, live, index, lastIndex, position, liftedAtMs, onTurn }: Parts) {
  const { width } = fit.frame;
  const pull = makeMutable({ least: 0, most: 0, now: 0 });
  return Gesture.Pan()
    .averageTouches(true)
    .onStart(() => {
      'worklet';
      const limits = limitsAt(fit, live.scale.get()).x;
      pull.set({
        least: index < lastIndex && live.x.get() < limits[0] + 1 ? -width : 0,
        most: index > 0 && live.x.get() > limits[1] - 1 ? width : 0,
        now: 0,
      });
    })
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      const { least, most, now } =
        numberOfPointers > 1 ? { least: 0, most: 0, now: 0 } : pull.get();
      const from = placementNow(live);
      const x = from.x + now + changeX;
      const to = withinLimits(fit, { x, y: from.y + changeY, scale: from.scale });
      const pulled = clamp(x - to.x, least, most);
      live.x.set(to.x);
      live.y.set(to.y);
      pull.set({ least, most, now: pulled });
      position.set(index - pulled / width);
    })
    .onEnd(({ velocityX, velocityY, translationX, translationY }) => {
      'worklet';
      const { now } = pull.get();
      const reach = (now + velocityX * momentSeconds) * Math.sign(now);
      const turns = reach > turningDistance && Math.abs(translationX) > Math.abs(translationY);
      const next = turns ? index - Math.sign(now) : index;
      position.set(withTiming(next, glide));
      if (turns) scheduleOnRN(onTurn, next);
      const limits = limitsAt(fit, live.scale.get());
      live.x.set(withDecay({ velocity: velocityX, clamp: limits.x }));
      live.y.set(withDecay({ velocity: velocityY, clamp: limits.y }));
    })
    .onFinalize(({ pointerType }) => {
      'worklet';
      if (pointerType !== byKey) liftedAtMs.set(Date.now());
    });
}

function pinch({ fit, live, onPinched }: Parts) {
  // A pinch has a focal point of its own, but in a browser that is measured from the window.
  const focus = makeMutable({ x: fit.frame.width / 2, y: fit.frame.visibleHeight / 2 });
  return Gesture.Pinch()
    .onTouchesMove(({ allTouches: [one, other] }) => {
      'worklet';
      if (one && other) focus.set({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      'worklet';
      const from = placementNow(live);
      place(live, zoomedAbout(fit, from, from.scale * scaleChange, focus.get()));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onPinched, live.scale.get());
    });
}

function createTapGesture(tapCount: number, isEnabled: boolean, onDone: (point: Point) => void) {
  return Gesture.Tap()
    .enabled(isEnabled)
    .numberOfTaps(tapCount)
    .maxDelay(secondTapWithinMs)
    .onEnd(({ x, y, pointerType }, done) => {
      'worklet';
      if (done && pointerType !== byKey) scheduleOnRN(onDone, { x, y });
    });
}

/** Tells a press that ends a touch, which the gestures answer, from one by a key or a screen reader. */
export function followsTouch(liftedAtMs: SharedValue<number>): boolean {
  return Math.abs(Date.now() - liftedAtMs.get()) < pressFollowsLiftMs;
}

export function pageGestures(parts: Parts) {
  return Gesture.Race(
    Gesture.Simultaneous(drag(parts), pinch(parts)),
    Gesture.Exclusive(
      createTapGesture(2, parts.areTapsEnabled, parts.onDoubleTap),
      createTapGesture(1, parts.areTapsEnabled, parts.onTap),
    ),
  );
}
