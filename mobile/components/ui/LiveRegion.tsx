import { useEffect, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { announceOnIos } from '../../lib/platform/announce';

interface LiveRegionProps extends ViewProps {
  /** What VoiceOver says when the content appears or changes. */
  announcement: string;
}

/** Has screen readers announce its content. */
export function LiveRegion({ announcement, ...viewProps }: LiveRegionProps): ReactElement {
  useEffect(() => announceOnIos(announcement), [announcement]);
  // Without `collapsable`, Android flattens the view away and its live region with it.
  return <View aria-live="polite" collapsable={false} {...viewProps} />;
}
