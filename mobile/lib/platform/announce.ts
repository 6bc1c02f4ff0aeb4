import { AccessibilityInfo, Platform } from 'react-native';

/** The iOS counterpart of `aria-live`, which only Android and browsers support. */
export function announceOnIos(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }
}
