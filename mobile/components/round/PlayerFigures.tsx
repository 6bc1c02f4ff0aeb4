import {
  getPlayerLabels,
  TEAM_PLAYER_INDEXES,
  TEAMS,
  type PlayerIndex,
  type Round,
} from '@backmarker/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../lib/theme';
import { AppText } from '../ui/AppText';

interface PlayerFiguresProps extends Pick<Round, 'players'> {
  label: string;
  renderFigure: (playerIndex: PlayerIndex) => ReactNode;
}

/** A figure under each player's name. When four do not fit in a line, each team takes its own. */
export function PlayerFigures({ players, label, renderFigure }: PlayerFiguresProps): ReactElement {
  const labels = getPlayerLabels(players);
  return (
    <View role="group" aria-label={label} style={styles.line}>
      {TEAMS.map((team) => (
        <View key={team} style={[styles.line, styles.team]}>
          {TEAM_PLAYER_INDEXES[team].map((playerIndex) => (
            <View key={playerIndex} accessible style={styles.player}>
              <AppText variant="caption" color={`team${team}`} isCentered>
                {labels[playerIndex]}
              </AppText>
              {renderFigure(playerIndex)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  team: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-around' },
  player: { flexShrink: 1 },
});
