import {
  describeFinalPressFlag,
  describeNewPresses,
  type HolePreview,
  type Round,
} from '@backmarker/core';
import type { ReactElement } from 'react';
import { StatusLines } from '../round/StatusLines';
import { HoleResult } from './HoleResult';

interface HoleOutcomeProps {
  round: Round;
  preview: HolePreview;
}

/** The previewed hole's result, and the bets as they stand after it. */
export function HoleOutcome({
  round,
  preview: { holeScore, score },
}: HoleOutcomeProps): ReactElement {
  const { hole } = holeScore;
  const upcomingPressNotes = describeNewPresses(round, score, hole + 1);
  const pressNotes =
    upcomingPressNotes.length > 0 ? upcomingPressNotes : describeNewPresses(round, score, hole);
  return (
    <>
      <HoleResult holeScore={holeScore} />
      <StatusLines
        bets={score.bets}
        currentHole={hole}
        pressNotes={pressNotes}
        flag={describeFinalPressFlag(round, score)}
      />
    </>
  );
}
