import {
  getCourseHole,
  getPlayerLabels,
  previewHole,
  TEAM_PLAYER_INDEXES,
  TEAMS,
  type Round,
} from '@backmarker/core';
import { Fragment, useDeferredValue, type ReactElement } from 'react';
import { useHoleDraft } from '../../lib/hooks/useHoleDraft';
import { Divider } from '../ui/Divider';
import { HoleOutcome } from './HoleOutcome';
import { ScoreStepper } from './ScoreStepper';
import { TeamCard } from './TeamCard';

interface HoleSheetProps {
  round: Round;
  hole: number;
}

/** The steppers of `hole`, with a preview of its result and of the bets after it. */
export function HoleSheet({ round, hole }: HoleSheetProps): ReactElement {
  const { gross, isChanged, stepScore } = useHoleDraft(round, hole);
  const preview = previewHole(round, hole, gross);
  const { net, strokes } = preview.holeScore;
  const { par } = getCourseHole(round.course, hole);
  const labels = getPlayerLabels(round.players);
  // The tapped score is painted first, and the bets follow in the next frame.
  const deferredPreview = useDeferredValue(
    <HoleOutcome round={round} preview={preview} isChanged={isChanged} />,
  );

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
                net={net[playerIndex]}
                strokeCount={strokes[playerIndex]}
                onStep={stepScore}
              />
            </Fragment>
          ))}
        </TeamCard>
      ))}
      {deferredPreview}
    </>
  );
}
