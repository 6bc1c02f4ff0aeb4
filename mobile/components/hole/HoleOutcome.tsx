import {
  describeFinalPressFlag,
  describeNewPress,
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
  if (preview.holeScore.hole <= round.gross.length) return ['After this hole', preview.score];
  return isChanged ? ['If this hole is saved', preview.score] : ['On the tee', scoreRound(round)];
}

/** The result of the stepper scores, and the status of the bets. */
export function HoleOutcome(props: HoleOutcomeProps): ReactElement {
  const { round, preview } = props;
  const { hole } = preview.holeScore;
  const [caption, score] = selectStanding(props);
  return (
    <>
      <HoleResult holeScore={preview.holeScore} />
      <StatusLines
        caption={caption}
        bets={score.bets}
        currentHole={hole}
        getPressNote={(competition) => describeNewPress(round, score, competition, hole)}
        flag={describeFinalPressFlag(round, score)}
      />
    </>
  );
}
