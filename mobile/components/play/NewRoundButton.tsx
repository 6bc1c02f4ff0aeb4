import { getCurrentHole, type Round } from '@backmarker/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../lib/hooks/useApp';
import { RoundOptionsDialog } from '../round/RoundOptionsDialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ListItem } from '../ui/ListItem';

/** Opens the wizard. With an `activeRound`, it first asks what to do with that round. */
export function NewRoundButton({ activeRound }: { activeRound: Round | null }): ReactElement {
  const { wizard } = useApp();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  function openWizard(): void {
    wizard.setState({ step: 'course' });
    router.navigate('/new-round');
  }

  return (
    <ButtonRow>
      <Button
        label="New round"
        variant="primary"
        onPress={activeRound ? () => setIsDialogOpen(true) : openWizard}
      />
      {activeRound && isDialogOpen && (
        <RoundOptionsDialog
          round={activeRound}
          title="A round is in progress"
          onClose={closeDialog}
          onEnded={openWizard}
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
        </RoundOptionsDialog>
      )}
    </ButtonRow>
  );
}
