import { buildScorecard, SCORECARD_LEGEND, scoreRound, type Round } from '@backmarker/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CorrectionNotices } from '../round/CorrectionNotices';
import { AppText } from '../ui/AppText';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { HalfGrid } from './HalfGrid';
import { ShareHtmlButton } from './ShareHtmlButton';
import { TotalsCard } from './TotalsCard';

export function ScorecardScreen({ round }: { round: Round }): ReactElement {
  const { halves, total } = buildScorecard(round, scoreRound(round));
  return (
    <Screen
      header={
        <Header
          title="Scorecard"
          subtitle={total.totals ? 'Tap a hole to correct it' : 'No holes saved'}
        />
      }
      actions={<ShareHtmlButton round={round} variant="primary" />}
    >
      <CorrectionNotices round={round} />
      {halves.map((half) => (
        <HalfGrid
          key={half.label}
          players={round.players}
          half={half}
          onSelectHole={(hole) => router.navigate(`/round/${round.id}/hole/${hole}`)}
        />
      ))}
      {total.totals && <TotalsCard players={round.players} totals={total.totals} />}
      <AppText variant="caption" color="muted" isCentered>
        {SCORECARD_LEGEND}
      </AppText>
    </Screen>
  );
}
