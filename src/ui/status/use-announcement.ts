import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { whenUncovered } from '../overlays/when-uncovered';

/** Has a screen reader say the text whenever it appears or changes. iOS has no live regions. */
export function useAnnouncement(text: string | null | undefined) {
  useEffect(() => {
    if (!text) return;

    return whenUncovered(() => AccessibilityInfo.announceForAccessibility(text));
  }, [text]);
}
