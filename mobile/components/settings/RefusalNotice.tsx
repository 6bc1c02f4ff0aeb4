import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useApp } from '../../lib/hooks/useApp';
import { Notice } from '../ui/Notice';

/** Shows a refusal once: it moves from the store into this component, and goes on blur. */
export function RefusalNotice(): ReactElement | null {
  const { store } = useApp().uploads;
  const [shownRefusal, setShownRefusal] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      function takeRefusal(): void {
        const { refusal } = store.getState();
        if (refusal === null) return;
        setShownRefusal(refusal);
        store.setState({ refusal: null });
      }

      takeRefusal();
      const unsubscribe = store.subscribe(takeRefusal);
      return () => {
        unsubscribe();
        setShownRefusal(null);
      };
    }, [store]),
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
