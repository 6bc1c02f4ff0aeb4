import {
  formatSigned,
  getPlayerTeam,
  summarizeResult,
  type Round,
  type RoundScore,
} from '@backmarker/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getAmountColor } from '../../lib/palette';
import { SPACING } from '../../lib/theme';
import { PlayerFigures } from '../round/PlayerFigures';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface ResultCardProps {
  round: Round;
  score: RoundScore;
}

export function ResultCard({ round, score }: ResultCardProps): ReactElement {
  const { winner, outcome, payments, note } = summarizeResult(round, score);
  return (
    <Card isHighlighted style={styles.card}>
      <AppText variant="title" maxFontSizeMultiplier={1.3} isCentered>
        {winner && (
          <AppText
            variant="title"
            maxFontSizeMultiplier={1.3}
            color={`team${winner.team}`}
          >{`${winner.label} `}</AppText>
        )}
        {outcome}
      </AppText>
      {payments.map((payment, index) => (
        <AppText key={index} color="muted" isCentered>
          {payment}
        </AppText>
      ))}
      <PlayerFigures
        players={round.players}
        label="Settlement"
        renderFigure={(playerIndex) => {
          const amount = score.settlement[getPlayerTeam(playerIndex)];
          return (
            <AppText variant="amount" color={getAmountColor(amount)} isCentered>
              {formatSigned(amount)}
            </AppText>
          );
        }}
      />
      {note !== null && (
        <AppText variant="caption" color="muted" isCentered>
          {note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.lg } });
