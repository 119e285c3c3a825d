import { AccessibilityInfo, Platform } from 'react-native';

const textOnlyDurationMs = 4000;
const actionDurationMs = 8000;
/** A screen reader user has to move the focus past the screen's content to reach the action. */
const screenReaderActionDurationMs = 30_000;

/** Returns how long a toast stays visible, including Android's "Time to take action" setting. */
export async function getToastDurationMs(hasAction: boolean): Promise<number> {
  const durationMs = hasAction ? actionDurationMs : textOnlyDurationMs;
  // react-native-web always reports a screen reader, and has no recommended timeout.
  if (Platform.OS === 'web') return durationMs;
  const needsMoreTime = hasAction && (await AccessibilityInfo.isScreenReaderEnabled());
  return AccessibilityInfo.getRecommendedTimeoutMillis(
    needsMoreTime ? screenReaderActionDurationMs : durationMs,
  );
}
