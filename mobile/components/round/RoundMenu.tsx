import { describeTerms, type Round } from '@backmarker/core';
import { useState, type ReactElement } from 'react';
import { ShareLinkItem } from '../live/ShareLinkItem';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { CorrectSetupItem } from './CorrectSetupItem';
import { RoundOptionsDialog } from './RoundOptionsDialog';

/** The menu of a round in progress. */
export function RoundMenu({ round }: { round: Round }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Round menu" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <RoundOptionsDialog round={round} title="This round" onClose={closeMenu}>
          <AppText variant="caption" color="muted">
            {describeTerms(round)}
          </AppText>
          <ShareLinkItem roundId={round.id} onNavigate={closeMenu} />
          <CorrectSetupItem roundId={round.id} onNavigate={closeMenu} />
        </RoundOptionsDialog>
      )}
    </>
  );
}
