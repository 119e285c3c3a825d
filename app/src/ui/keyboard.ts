import { useSyncExternalStore } from 'react';
import { Keyboard, Platform, type ScrollViewProps } from 'react-native';

/**
 * Props for a scroll view on a screen with a text field: taps reach its controls, and a drag
 * dismisses the keyboard. On the web, `on-drag` would also fire on programmatic scrolling.
 */
export const keyboardScrollProps = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} satisfies ScrollViewProps;

function subscribeToKeyboardVisibility(onChange: () => void): () => void {
  const showSubscription = Keyboard.addListener('keyboardDidShow', onChange);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

/** Returns whether the on-screen keyboard is open. Always false on the web. */
export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboardVisibility, () => Keyboard.isVisible());
}
