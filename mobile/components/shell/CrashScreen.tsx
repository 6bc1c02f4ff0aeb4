import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  function returnToPlay(): void {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    // A tab stays mounted, so its boundary must be reset for the next visit.
    void retry();
  }

  return (
    <EmptyState
      icon="warning-outline"
      title="This screen stopped working"
      message="Your rounds and scores are not affected."
    >
      <Button label="Back to Play" variant="primary" onPress={returnToPlay} />
    </EmptyState>
  );
}
