import { describeTerms, type EndStatus, type Round } from '@backmarker/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DeleteRoundDialog } from '../history/DeleteRoundDialog';
import { ShareLinkItem } from '../live/ShareLinkItem';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { ListItem } from '../ui/ListItem';
import { EndRoundDialog, EndRoundOptions } from './EndRoundDialog';

export function RoundMenu({ round }: { round: Round }): ReactElement {
  const [dialog, setDialog] = useState<'menu' | 'delete' | EndStatus | null>(null);
  const closeDialog = (): void => setDialog(null);
  const isInProgress = round.status === 'inProgress';

  function openSetup(): void {
    closeDialog();
    router.navigate(`/round/${round.id}/setup`);
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Round menu" onPress={() => setDialog('menu')} />
      {dialog === 'menu' && (
        <Dialog
          title="This round"
          onClose={closeDialog}
          actions={<Button label="Close" onPress={closeDialog} />}
        >
          <AppText variant="caption" color="muted">
            {describeTerms(round)}
          </AppText>
          {isInProgress && <ShareLinkItem roundId={round.id} onNavigate={closeDialog} />}
          <ListItem
            title="Correct the set-up"
            description="A wrong handicap, stake, par or stroke index."
            icon="create-outline"
            onPress={openSetup}
          />
          {isInProgress ? (
            <EndRoundOptions onSelect={setDialog} />
          ) : (
            <ListItem
              title="Delete round"
              icon="trash-outline"
              onPress={() => setDialog('delete')}
            />
          )}
        </Dialog>
      )}
      {(dialog === 'finished' || dialog === 'abandoned') && (
        <EndRoundDialog round={round} status={dialog} onClose={closeDialog} />
      )}
      {dialog === 'delete' && (
        <DeleteRoundDialog
          round={round}
          onClose={closeDialog}
          onDeleted={() => router.dismissTo('/history')}
        />
      )}
    </>
  );
}
