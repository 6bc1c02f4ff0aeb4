import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

/**
 * While `isDirty`, Back, Android's back button and the swipe gesture call `onBlocked` instead of
 * leaving. Returns a function that leaves the screen regardless.
 */
export function useExitGuard(isDirty: boolean, onBlocked: () => void): () => void {
  const [isExiting, setIsExiting] = useState(false);
  usePreventRemove(isDirty && !isExiting, onBlocked);
  // Navigates in an effect, because the guard is lifted only once `isExiting` has rendered.
  useEffect(() => {
    if (isExiting) router.back();
  }, [isExiting]);
  return () => setIsExiting(true);
}
