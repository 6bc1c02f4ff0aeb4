import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyleHook, SIZES } from '../../lib/theme';

/** A centred, phone-width column that stays clear of the status bar and the keyboard. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  useEffect(() => hideSplashScreen(), []);
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <StatusBar style="auto" />
      <SafeAreaView role="main" edges={['top', 'left', 'right']} style={styles.column}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.background },
  column: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth },
}));
