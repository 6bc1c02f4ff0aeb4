import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { AppFrame } from './AppFrame';

interface StartupErrorProps {
  onRetry: () => void;
  onContinue?: () => void;
}

export function StartupError({ onRetry, onContinue }: StartupErrorProps): ReactElement {
  return (
    <SafeAreaProvider>
      <AppFrame>
        <EmptyState
          icon="warning-outline"
          title={
            onContinue ? 'Some saved data could not be read' : 'Your saved data could not be read'
          }
          message="Nothing has been changed or deleted. Try again, or restart the phone."
        >
          {onContinue && <Button label="Continue without it" onPress={onContinue} />}
          <Button label="Try again" variant="primary" onPress={onRetry} />
        </EmptyState>
      </AppFrame>
    </SafeAreaProvider>
  );
}
