import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { AppFrame } from '../components/shell/AppFrame';
import { CrashScreen } from '../components/shell/CrashScreen';
import { NotSavedBanner } from '../components/shell/NotSavedBanner';
import { useReducedMotion } from '../lib/hooks/useReducedMotion';
import { usePalette } from '../lib/theme';

/** Puts the tabs under a deep-linked screen, so that Back always has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  const { background } = usePalette();
  const navigationTheme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  const isMotionReduced = useReducedMotion();
  return (
    <AppFrame>
      <NotSavedBanner />
      <ThemeProvider value={navigationTheme}>
        <Stack
          unstable_screenErrorBoundary={CrashScreen}
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'none' : 'default',
          }}
        />
      </ThemeProvider>
    </AppFrame>
  );
}
