import { getCurrentHole, type EndStatus, type Round } from '@backmarker/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../lib/hooks/useApp';
import { EndRoundDialog, EndRoundOptions } from '../round/EndRoundDialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from '../ui/Dialog';
import { ListItem } from '../ui/ListItem';

/** Opens the wizard. With an `activeRound`, it first asks what to do with that round. */
export function NewRoundButton({ activeRound }: { activeRound: Round | null }): ReactElement {
  const { wizard } = useApp();
  const [dialog, setDialog] = useState<'options' | EndStatus | null>(null);
  const closeDialog = (): void => setDialog(null);

  function openWizard(): void {
    wizard.setState({ step: 'course' });
    router.navigate('/new-round');
  }

  return (
    <ButtonRow>
      <Button
        label="New round"
        variant="primary"
        onPress={activeRound ? () => setDialog('options') : openWizard}
      />
      {activeRound && dialog === 'options' && (
        <Dialog
          title="A round is in progress"
          onClose={closeDialog}
          actions={<Button label="Cancel" onPress={closeDialog} />}
        >
          <AppText color="muted">
            You are on hole {getCurrentHole(activeRound)} at {activeRound.course.name}. End that
            round to start a new one.
          </AppText>
          <ListItem
            title="Resume round"
            onPress={() => {
              closeDialog();
              router.navigate(`/round/${activeRound.id}`);
            }}
          />
          <EndRoundOptions onSelect={setDialog} />
        </Dialog>
      )}
      {activeRound && dialog && dialog !== 'options' && (
        <EndRoundDialog
          round={activeRound}
          status={dialog}
          onClose={closeDialog}
          onEnded={openWizard}
        />
      )}
    </ButtonRow>
  );
}
