import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// These Android constants exist at every supported API level; `Toggle_On` and `Drag_Start` need 34.
const hapticEffects = {
  toggle: { ios: ImpactFeedbackStyle.Light, android: AndroidHaptics.Virtual_Key },
  dragStart: { ios: ImpactFeedbackStyle.Medium, android: AndroidHaptics.Long_Press },
  reorder: { ios: ImpactFeedbackStyle.Soft, android: AndroidHaptics.Clock_Tick },
};

/** Plays a haptic effect on iOS and Android, subject to the system's haptics setting. */
export function playHaptic(effectName: keyof typeof hapticEffects): void {
  const effect = hapticEffects[effectName];
  if (Platform.OS === 'ios') void impactAsync(effect.ios);
  if (Platform.OS === 'android') void performAndroidHapticsAsync(effect.android);
}
