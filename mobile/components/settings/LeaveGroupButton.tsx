import { useState, type ReactElement } from 'react';
import { useApp } from '../../lib/hooks/useApp';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function LeaveGroupButton({ groupCode }: { groupCode: string }): ReactElement {
  const { settings } = useApp();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ButtonRow>
      <Button label="Leave group" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`Leave ${groupCode}?`}
          message="Live sharing stops, and you no longer see the group’s rounds. Your own rounds stay on this phone."
          confirmLabel="Leave group"
          onClose={() => setIsConfirming(false)}
          onConfirm={() => settings.setState({ groupCode: null, liveSharing: false })}
        />
      )}
    </ButtonRow>
  );
}
