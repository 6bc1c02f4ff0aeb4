import type { Round } from '@backmarker/core';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../lib/hooks/useApp';
import { createScorecardFile } from '../../lib/sharing/scorecardFile';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface ShareHtmlButtonProps {
  round: Round;
  variant: 'primary' | 'secondary';
}

export function ShareHtmlButton({ round, variant }: ShareHtmlButtonProps): ReactElement {
  const { sharing } = useApp().services;
  const [hasFailed, setHasFailed] = useState(false);
  const closeDialog = (): void => setHasFailed(false);

  function shareScorecard(): void {
    sharing.shareHtmlFile(createScorecardFile(round)).catch(() => setHasFailed(true));
  }

  return (
    <>
      <Button label="Share HTML" variant={variant} onPress={shareScorecard} />
      {hasFailed && (
        <Dialog
          title="The scorecard was not shared"
          onClose={closeDialog}
          actions={<Button label="Close" onPress={closeDialog} />}
        >
          <AppText color="muted">
            The round is safe. Check that the phone has free storage, then try again.
          </AppText>
        </Dialog>
      )}
    </>
  );
}
