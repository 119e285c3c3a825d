import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from './Icon';
import { space, useColours } from './theme';

const slop = 12;
const deletesFromShare = 0.4;
/** A flick counts as if it went on for so long. */
const flickSeconds = 0.08;
const slide = { duration: 160 };

interface Props {
  /** Offer an undo, and a button that does the same. */
  onDelete: () => void;
  children: ReactNode;
}

/** A row that a swipe to the left deletes. */
export function SwipeToDelete({ onDelete, children }: Props) {
  const colours = useColours();
  const [swiping, setSwiping] = useState(false);
  const rowRef = useRef<View>(null);
  const width = useSharedValue(0);
  const shift = useSharedValue(0);

  // A browser fires `click` at the end of a mouse swipe, which would press the row.
  useEffect(() => {
    const row = rowRef.current;
    if (!swiping || Platform.OS !== 'web' || !(row instanceof HTMLElement)) return;
    const suppressClick = (event: Event) => event.stopPropagation();
    row.addEventListener('click', suppressClick, true);
    return () => row.removeEventListener('click', suppressClick, true);
  }, [swiping]);

  const settle = (deletes: boolean) => {
    if (deletes) onDelete();
    setSwiping(false);
    // A list may use this row again for another item.
    shift.set(0);
  };
  const swipe = Gesture.Pan()
    .activeOffsetX(-slop)
    .failOffsetY([-slop, slop])
    .onStart(() => {
      scheduleOnRN(setSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      shift.set(Math.min(0, translationX));
    })
    .onEnd(({ translationX, velocityX }, released) => {
      const deletes =
        released && translationX + velocityX * flickSeconds < -width.get() * deletesFromShare;
      shift.set(
        withTiming(deletes ? -width.get() : 0, slide, (finished) => {
          if (finished) scheduleOnRN(settle, deletes);
        }),
      );
    });
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        ref={rowRef}
        collapsable={false}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
        style={styles.frame}
      >
        {swiping && (
          <View
            style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: colours.danger }]}
          >
            <Icon glyph={Trash} colour="onAction" />
          </View>
        )}
        <Animated.View style={[{ backgroundColor: colours.ground }, shifted]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  behind: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.xl },
});
