import { buildLedger, describeTerms, type Round, type RoundScore } from '@backmarker/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatDate } from '../../lib/dates';
import { CorrectionNotices } from '../round/CorrectionNotices';
import { HoleStrip } from '../round/HoleStrip';
import { RoundMenu } from '../round/RoundMenu';
import { ShareHtmlButton } from '../scorecard/ShareHtmlButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { LedgerCard } from './LedgerCard';
import { ResultCard } from './ResultCard';

interface SummaryScreenProps {
  round: Round;
  score: RoundScore;
}

export function SummaryScreen({ round, score }: SummaryScreenProps): ReactElement {
  const ledger = buildLedger(round, score);
  return (
    <Screen
      header={
        <Header
          title="Round summary"
          subtitle={`${round.course.name} · ${formatDate(round.startedAt)}`}
          action={<RoundMenu round={round} />}
        />
      }
      actions={
        <>
          <Button
            label="Scorecard"
            onPress={() => router.navigate(`/round/${round.id}/scorecard`)}
          />
          <ShareHtmlButton round={round} variant="secondary" />
          <Button label="Done" variant="primary" onPress={() => router.dismissTo('/history')} />
        </>
      }
    >
      <CorrectionNotices round={round} />
      <ResultCard round={round} score={score} />
      <HoleStrip holes={score.holes} />
      <SectionLabel title={ledger.title} />
      <LedgerCard ledger={ledger} />
      <AppText variant="caption" color="muted" isCentered>
        {describeTerms(round)}
      </AppText>
    </Screen>
  );
}
