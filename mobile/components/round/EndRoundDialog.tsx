import { listOpenLeads, scoreRound, type EndStatus, type Round } from '@backmarker/core';
import type { ReactElement } from 'react';
import { lockButtons } from '../../lib/doubleTapGuard';
import { useApp } from '../../lib/hooks/useApp';
import { ResultCard } from '../summary/ResultCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ListItem } from '../ui/ListItem';
import { SectionLabel } from '../ui/SectionLabel';

export function EndRoundOptions({
  onSelect,
}: {
  onSelect: (status: EndStatus) => void;
}): ReactElement {
  function selectStatus(status: EndStatus): void {
    lockButtons();
    onSelect(status);
  }

  return (
    <>
      <ListItem
        title="Finish now"
        description="Decided bets pay. Unfinished bets are halved."
        icon="flag-outline"
        onPress={() => selectStatus('finished')}
      />
      <ListItem
        title="Abandon"
        description="The card is kept in History. Nothing is owed."
        icon="close-circle-outline"
        onPress={() => selectStatus('abandoned')}
      />
    </>
  );
}

interface EndRoundDialogProps {
  round: Round;
  status: EndStatus;
  onClose: () => void;
  onEnded?: () => void;
}

/** Shows the money that ending the round would leave, before it is confirmed. */
export function EndRoundDialog({
  round,
  status,
  onClose,
  onEnded,
}: EndRoundDialogProps): ReactElement {
  const { rounds } = useApp();
  const endedRound = { ...round, status };
  const isFinishing = status === 'finished';
  const lostLeads = isFinishing ? listOpenLeads(scoreRound(round)) : [];

  function endRound(): void {
    onClose();
    rounds.endRound(round.id, status);
    onEnded?.();
  }

  return (
    <Dialog
      title={isFinishing ? 'Finish now?' : 'Abandon this round?'}
      onClose={onClose}
      actions={
        <>
          <Button label="Keep playing" onPress={onClose} />
          <Button
            label={isFinishing ? 'Finish now' : 'Abandon'}
            variant={isFinishing ? 'primary' : 'danger'}
            onPress={endRound}
          />
        </>
      }
    >
      <ResultCard round={endedRound} score={scoreRound(endedRound)} />
      <AppText variant="caption" color="muted">
        Hole {round.gross.length + 1} is not saved, so it does not count. An ended round cannot be
        resumed.
      </AppText>
      {lostLeads.length > 0 && <SectionLabel title="Leads that would be lost" />}
      {lostLeads.map((lead) => (
        <AppText key={lead}>{lead}</AppText>
      ))}
    </Dialog>
  );
}
