import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface LiveRegionProps extends ViewProps {
  /** What VoiceOver says when the content appears or changes. */
  announcement: string;
}

/** Has screen readers announce its content. iOS has no live regions, so it is told directly. */
export function LiveRegion({ announcement, ...viewProps }: LiveRegionProps): ReactElement {
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
    }
  }, [announcement]);
  return <View aria-live="polite" {...viewProps} />;
}
