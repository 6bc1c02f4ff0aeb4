import { listOpenLeads, scoreRound, type EndStatus, type Round } from '@backmarker/core';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useApp } from '../../lib/hooks/useApp';
import { ResultCard } from '../summary/ResultCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ListItem } from '../ui/ListItem';
import { SectionLabel } from '../ui/SectionLabel';

/** The money that ending `round` with `status` would leave. */
function EndPreview({ round, status }: { round: Round; status: EndStatus }): ReactElement {
  const endedRound = { ...round, status };
  const lostLeads = status === 'finished' ? listOpenLeads(scoreRound(round)) : [];
  return (
    <>
      <AppText variant="caption" color="muted">
        Hole {round.gross.length + 1} is not saved, so it does not count. An ended round cannot be
        resumed.
      </AppText>
      <ResultCard round={endedRound} score={scoreRound(endedRound)} />
      {lostLeads.length > 0 && <SectionLabel title="Leads that would be lost" />}
      {lostLeads.map((lead) => (
        <AppText key={lead}>{lead}</AppText>
      ))}
    </>
  );
}

interface RoundOptionsDialogProps extends PropsWithChildren {
  round: Round;
  title: string;
  onClose: () => void;
  onEnded?: () => void;
}

/**
 * Lists `children`, Finish now and Abandon. The confirmation reuses the same `Dialog`, because iOS
 * may not present one modal while it dismisses another.
 */
export function RoundOptionsDialog({
  round,
  title,
  onClose,
  onEnded,
  children,
}: RoundOptionsDialogProps): ReactElement {
  const { rounds } = useApp();
  const [endStatus, setEndStatus] = useState<EndStatus | null>(null);

  function endRound(status: EndStatus): void {
    onClose();
    rounds.endRound(round.id, status);
    onEnded?.();
  }

  if (endStatus) {
    const isFinishing = endStatus === 'finished';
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
              onPress={() => endRound(endStatus)}
            />
          </>
        }
      >
        <EndPreview round={round} status={endStatus} />
      </Dialog>
    );
  }
  return (
    <Dialog title={title} onClose={onClose} actions={<Button label="Close" onPress={onClose} />}>
      {children}
      <ListItem
        title="Finish now"
        description="Decided bets pay. Unfinished bets are halved."
        icon="flag-outline"
        onPress={() => setEndStatus('finished')}
      />
      <ListItem
        title="Abandon"
        description="The card is kept in History. Nothing is owed."
        icon="close-circle-outline"
        onPress={() => setEndStatus('abandoned')}
      />
    </Dialog>
  );
}
