import {
  describeFinalPressFlag,
  describeNewPresses,
  getCourseHole,
  getPlayerLabels,
  previewHole,
  TEAM_PLAYER_INDEXES,
  TEAMS,
  type Round,
} from '@backmarker/core';
import { Fragment, type ReactElement } from 'react';
import { useHoleDraft } from '../../lib/hooks/useHoleDraft';
import { StatusLines } from '../round/StatusLines';
import { Divider } from '../ui/Divider';
import { HoleResult } from './HoleResult';
import { ScoreStepper } from './ScoreStepper';
import { TeamCard } from './TeamCard';

interface HoleSheetProps {
  round: Round;
  hole: number;
}

/** The steppers of `hole`, with a preview of its result and of the bets after it. */
export function HoleSheet({ round, hole }: HoleSheetProps): ReactElement {
  const { gross, stepScore } = useHoleDraft(round, hole);
  const { holeScore, score } = previewHole(round, hole, gross);
  const { par } = getCourseHole(round.course, hole);
  const labels = getPlayerLabels(round.players);
  const upcomingPressNotes = describeNewPresses(round, score, hole + 1);

  return (
    <>
      {TEAMS.map((team) => (
        <TeamCard key={team} team={team}>
          {TEAM_PLAYER_INDEXES[team].map((playerIndex, position) => (
            <Fragment key={playerIndex}>
              {position > 0 && <Divider />}
              <ScoreStepper
                playerIndex={playerIndex}
                label={labels[playerIndex]}
                par={par}
                gross={gross[playerIndex]}
                net={holeScore.net[playerIndex]}
                strokeCount={holeScore.strokes[playerIndex]}
                onStep={stepScore}
              />
            </Fragment>
          ))}
        </TeamCard>
      ))}
      <HoleResult holeScore={holeScore} />
      <StatusLines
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
