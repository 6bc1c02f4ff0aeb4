import {
  describeFinalPressFlag,
  describeNewPresses,
  scoreRound,
  type HolePreview,
  type Round,
  type RoundScore,
} from '@backmarker/core';
import type { ReactElement } from 'react';
import { StatusLines } from '../round/StatusLines';
import { HoleResult } from './HoleResult';

interface HoleOutcomeProps {
  round: Round;
  preview: HolePreview;
  /** Whether the steppers hold a draft. */
  isChanged: boolean;
}

/** Untouched steppers show par by default, which must not pass for the state of the bets. */
function selectStanding({
  round,
  preview,
  isChanged,
}: HoleOutcomeProps): [caption: string, score: RoundScore] {
  if (isChanged) return ['If this hole is saved', preview.score];
  const isSaved = preview.holeScore.hole <= round.gross.length;
  return isSaved ? ['After this hole', preview.score] : ['On the tee', scoreRound(round)];
}

/** The result of the stepper scores, and the status of the bets. */
export function HoleOutcome(props: HoleOutcomeProps): ReactElement {
  const { round, preview } = props;
  const { hole } = preview.holeScore;
  const [caption, score] = selectStanding(props);
  const upcomingPressNotes = describeNewPresses(round, score, hole + 1);
  return (
    <>
      <HoleResult holeScore={preview.holeScore} />
      <StatusLines
        caption={caption}
        bets={score.bets}
        currentHole={hole}
        pressNotes={
          upcomingPressNotes.length > 0
            ? upcomingPressNotes
            : describeNewPresses(round, score, hole)
        }
        flag={describeFinalPressFlag(round, score)}
      />
    </>
  );
}
