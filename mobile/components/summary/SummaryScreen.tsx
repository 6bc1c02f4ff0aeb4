import { buildLedger, describeTerms, type Round, type RoundScore } from '@backmarker/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { formatDate } from '../../lib/dates';
import { DeleteRoundDialog } from '../history/DeleteRoundDialog';
import { CorrectionNotices } from '../round/CorrectionNotices';
import { CorrectSetupItem } from '../round/CorrectSetupItem';
import { HoleStrip } from '../round/HoleStrip';
import { ShareHtmlButton } from '../scorecard/ShareHtmlButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { ListItem } from '../ui/ListItem';
import { Screen } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { LedgerCard } from './LedgerCard';
import { ResultCard } from './ResultCard';

interface SummaryScreenProps {
  round: Round;
  score: RoundScore;
}

export function SummaryScreen({ round, score }: SummaryScreenProps): ReactElement {
  const [isDeleting, setIsDeleting] = useState(false);
  const ledger = buildLedger(round, score);
  return (
    <Screen
      header={
        <Header
          title="Round summary"
          subtitle={`${round.course.name} · ${formatDate(round.startedAt)}`}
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
      <SectionLabel title="Made a mistake?" />
      <CorrectSetupItem roundId={round.id} />
      <ListItem title="Delete round" icon="trash-outline" onPress={() => setIsDeleting(true)} />
      {isDeleting && (
        <DeleteRoundDialog
          round={round}
          onClose={() => setIsDeleting(false)}
          onDeleted={() => router.dismissTo('/history')}
        />
      )}
    </Screen>
  );
}
