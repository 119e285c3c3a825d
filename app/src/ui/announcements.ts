import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes VoiceOver or TalkBack read `text`. A no-op on the web, which uses live regions. */
export function announceText(text: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, VoiceOver's feedback for the pressed control interrupts the announcement.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/**
 * Announces `text` whenever it changes after the first render, unless `enabled` is false. This
 * replaces `aria-live`, which iOS ignores, as does Android on `Text` and on flattened views.
 */
export function useChangeAnnouncement(text: string | undefined, enabled = true): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text === previousText.current) return;
    previousText.current = text;
    if (text && enabled) announceText(text);
  }, [text, enabled]);
}
