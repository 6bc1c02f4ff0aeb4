import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Unlike Reanimated's hook of this name, it follows a change of the setting while the app runs. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
