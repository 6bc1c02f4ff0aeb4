import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useApp } from '../../lib/hooks/useApp';
import { Notice } from '../ui/Notice';

/** Shows a refusal until the user leaves Settings. */
export function RefusalNotice(): ReactElement | null {
  const { refusals } = useApp();
  const [shownRefusal, setShownRefusal] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      function showNewRefusal(): void {
        const message = refusals.takeRefusal();
        if (message !== null) setShownRefusal(message);
      }

      showNewRefusal();
      const unsubscribe = refusals.store.subscribe(showNewRefusal);
      return () => {
        unsubscribe();
        setShownRefusal(null);
      };
    }, [refusals]),
  );

  if (shownRefusal === null) return null;
  return (
    <Notice
      icon="warning"
      isError
      message={`The live service refused a request. ${shownRefusal}`}
    />
  );
}
