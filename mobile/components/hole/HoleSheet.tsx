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
import { useWindowDimensions } from 'react-native';
import { useHoleDraft } from '../../lib/hooks/useHoleDraft';
import { createStyleHook, SPACING } from '../../lib/theme';
import { StatusLines } from '../round/StatusLines';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { HoleResult } from './HoleResult';
import { ScoreStepper } from './ScoreStepper';

/** Depends on the window alone, so that the steppers never move when the status lines change. */
const TEAM_CARD_HEIGHT_RATIO = 0.18;

interface HoleSheetProps {
  round: Round;
  hole: number;
}

/** The steppers of `hole`, with a preview of its result and of the bets after it. */
export function HoleSheet({ round, hole }: HoleSheetProps): ReactElement {
  const styles = useStyles();
  const minHeight = useWindowDimensions().height * TEAM_CARD_HEIGHT_RATIO;
  const { gross, stepScore } = useHoleDraft(round, hole);
  const { holeScore, score } = previewHole(round, hole, gross);
  const { par } = getCourseHole(round.course, hole);
  const labels = getPlayerLabels(round.players);
  const upcomingPressNotes = describeNewPresses(round, score, hole + 1);

  return (
    <>
      {TEAMS.map((team) => (
        <Card
          key={team}
          role="group"
          aria-label={`Team ${team}`}
          style={[styles.team, styles[team], { minHeight }]}
        >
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
        </Card>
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

const useStyles = createStyleHook((palette) => ({
  team: { gap: 0, paddingVertical: 0, paddingRight: SPACING.sm, borderLeftWidth: 4 },
  A: { borderLeftColor: palette.teamA },
  B: { borderLeftColor: palette.teamB },
}));
