import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface UnsavedChangesDialogProps {
  message?: string;
  onSave: () => void;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function UnsavedChangesDialog({
  message = 'What you entered here is not saved yet.',
  onSave,
  onDiscard,
  onKeepEditing,
}: UnsavedChangesDialogProps): ReactElement {
  return (
    <Dialog
      title="Save your changes?"
      onClose={onKeepEditing}
      actions={
        <>
          <Button label="Keep editing" onPress={onKeepEditing} />
          <Button label="Discard" variant="danger" onPress={onDiscard} />
          <Button label="Save" variant="primary" onPress={onSave} />
        </>
      }
    >
      <AppText color="muted">{message}</AppText>
    </Dialog>
  );
}
