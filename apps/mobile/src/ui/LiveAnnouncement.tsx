import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

interface LiveAnnouncementProps {
  text: string;
  /** An alert is announced when it appears too; other text only when it changes. */
  isAlert: boolean;
}

/** Does for VoiceOver what `aria-live` does for TalkBack; iOS ignores that prop. */
export function LiveAnnouncement({ text, isAlert }: LiveAnnouncementProps): null {
  const announcedText = useRef(isAlert ? undefined : text);
  useEffect(() => {
    if (Platform.OS !== 'ios' || text === announcedText.current) return;
    announcedText.current = text;
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return null;
}
