import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { removeMarks } from './RichText';

/** Has VoiceOver or TalkBack read `message`, which may be rich text. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(removeMarks(message));
}

/** Announces `message` when it appears and when it changes. `aria-live` does so on Android only. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
