import { getCurrentHole, type Round, type RoundScore } from '@backmarker/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useApp } from '../../lib/hooks/useApp';
import { UploadMark } from '../live/UploadMark';
import { CorrectionNotices } from '../round/CorrectionNotices';
import { HoleStrip } from '../round/HoleStrip';
import { RoundMenu } from '../round/RoundMenu';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { HoleHeader } from './HoleHeader';
import { HoleSheet } from './HoleSheet';

interface HoleEntryScreenProps {
  round: Round;
  score: RoundScore;
}

export function HoleEntryScreen({ round, score }: HoleEntryScreenProps): ReactElement {
  const { rounds } = useApp();
  const roundId = round.id;
  const hole = getCurrentHole(round);
  return (
    <Screen
      header={<HoleHeader course={round.course} hole={hole} action={<RoundMenu round={round} />} />}
      // Notices go below the steppers here, so that dismissing one does not move them.
      footer={
        <>
          <CorrectionNotices round={round} />
          <UploadMark roundId={roundId} />
        </>
      }
      actions={
        <>
          <Button
            label="Previous"
            isDisabled={hole === 1}
            onPress={() => router.navigate(`/round/${roundId}/hole/${hole - 1}`)}
          />
          <Button
            label="Scorecard"
            onPress={() => router.navigate(`/round/${roundId}/scorecard`)}
          />
          <Button label="Next" variant="primary" onPress={() => rounds.saveHole(roundId, hole)} />
        </>
      }
    >
      <HoleStrip holes={score.holes} currentHole={hole} />
      <HoleSheet round={round} hole={hole} />
    </Screen>
  );
}
