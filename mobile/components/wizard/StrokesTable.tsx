import {
  describeStrokeHoles,
  formatHandicap,
  getAllowances,
  TEAM_PLAYER_INDEXES,
  TEAMS,
  type PlayerDetails,
  type RoundSetup,
} from '@backmarker/core';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Row, RowBody } from '../ui/Row';

interface PlayerStrokesProps extends Pick<RoundSetup, 'course'> {
  player: PlayerDetails;
  allowance: number;
}

function PlayerStrokes({ player, allowance, course }: PlayerStrokesProps): ReactElement {
  return (
    <Row role="group" aria-label={`${player.name}’s strokes`}>
      <RowBody>
        <AppText variant="strong">{player.name}</AppText>
        <AppText variant="caption" color="muted">
          Handicap {formatHandicap(player.courseHandicap)}
          {allowance === 0 && ' · back marker'}
        </AppText>
        {describeStrokeHoles(allowance, course).map((line) => (
          <AppText key={line} variant="caption">
            {line}
          </AppText>
        ))}
      </RowBody>
      <View accessible>
        <AppText variant="figure" color={allowance > 0 ? 'accent' : 'muted'} isCentered>
          {allowance}
        </AppText>
        <AppText variant="caption" color="muted" isCentered>
          {allowance === 1 ? 'stroke' : 'strokes'}
        </AppText>
      </View>
    </Row>
  );
}

export function StrokesTable({ setup: { players, course } }: { setup: RoundSetup }): ReactElement {
  const allowances = getAllowances(players);
  return (
    <>
      {TEAMS.map((team) => (
        <Card key={team}>
          <AppText variant="label" color={`team${team}`}>
            Team {team}
          </AppText>
          {TEAM_PLAYER_INDEXES[team].map((playerIndex) => (
            <Fragment key={playerIndex}>
              <Divider />
              <PlayerStrokes
                player={players[playerIndex]}
                allowance={allowances[playerIndex]}
                course={course}
              />
            </Fragment>
          ))}
        </Card>
      ))}
      <AppText variant="caption" color="muted">
        Each player gets 75% of the difference from the back marker’s handicap, with a half rounded
        up.
      </AppText>
    </>
  );
}
