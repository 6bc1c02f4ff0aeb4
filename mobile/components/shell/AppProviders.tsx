import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { AppContext } from '../../lib/hooks/useApp';
import { useStartup } from '../../lib/hooks/useStartup';
import type { AppServices } from '../../lib/services';
import { FONTS, ThemeContext } from '../../lib/theme';
import { StartupError } from './StartupError';

// `AppFrame` hides the splash screen, once there is content behind it.
void preventAutoHideAsync();

const FONT_SOURCES = {
  [FONTS.regular]: Inter_500Medium,
  [FONTS.bold]: Inter_700Bold,
  [FONTS.serif]: SourceSerif4_700Bold,
  ...Ionicons.font,
};

interface AppProvidersProps extends PropsWithChildren {
  services: AppServices;
}

/** Sits above the router, so that a crashed screen cannot discard the stores or a queued write. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const themeName = useColorScheme() === 'light' ? 'daylight' : 'night';
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const startup = useStartup(services);
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

  if (isLoading) return null;
  return (
    <ThemeContext value={themeName}>
      {startup.status === 'ready' ? (
        <AppContext value={startup.app}>{children}</AppContext>
      ) : (
        <StartupError onRetry={startup.retryStartup} onContinue={startup.ignoreFailure} />
      )}
    </ThemeContext>
  );
}
