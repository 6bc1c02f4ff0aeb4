import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListItem } from '../ui/ListItem';

interface CorrectSetupItemProps {
  roundId: string;
  /** Called before leaving, so that an enclosing dialog can close. */
  onNavigate?: () => void;
}

export function CorrectSetupItem({ roundId, onNavigate }: CorrectSetupItemProps): ReactElement {
  return (
    <ListItem
      title="Correct the set-up"
      description="A wrong handicap, stake, par or stroke index."
      icon="create-outline"
      onPress={() => {
        onNavigate?.();
        router.navigate(`/round/${roundId}/setup`);
      }}
    />
  );
}
