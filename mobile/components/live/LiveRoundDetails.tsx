import { describeLiveProgress, getLiveTeamLabels, type LiveSnapshot } from '@backmarker/core';
import type { ReactElement } from 'react';
import { formatTime } from '../../lib/dates';
import { HoleStrip } from '../round/HoleStrip';
import { MatchStanding } from '../round/MatchStanding';
import { StatusLines } from '../round/StatusLines';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { LiveRegion } from '../ui/LiveRegion';
import { SectionLabel } from '../ui/SectionLabel';

export function LiveRoundDetails({ snapshot }: { snapshot: LiveSnapshot }): ReactElement {
  const { courseName, currentHole, holes, bets, status, ownerName, updatedAt } = snapshot;
  const progress = describeLiveProgress(snapshot);
  return (
    <>
      <Card isHighlighted>
        <AppText variant="heading" isCentered>
          {courseName}
        </AppText>
        <LiveRegion announcement={progress}>
          <AppText variant="strong" color="accent" isCentered>
            {progress}
          </AppText>
        </LiveRegion>
        <HoleStrip holes={holes} currentHole={status === 'inProgress' ? currentHole : undefined} />
        <MatchStanding teamLabels={getLiveTeamLabels(snapshot)} bets={bets} />
      </Card>
      <SectionLabel title="Bets" />
      <StatusLines bets={bets} currentHole={currentHole} />
      <AppText variant="caption" color="muted" isCentered>
        Scored by {ownerName} · last change at {formatTime(updatedAt)}
      </AppText>
    </>
  );
}
