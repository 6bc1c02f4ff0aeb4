import { formatSigned, TEAMS, type PressOutcome, type RoundScore } from '@backmarker/core';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAmountColor } from '../../lib/palette';
import { SPACING } from '../../lib/theme';
import { AppText, GRID_FONT_SCALE_LIMIT } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';

type Settlement = RoundScore['settlement'];

/** From this amount up, four figures at full size no longer fit across a small phone. */
const WIDE_AMOUNT = 1000;

function getOutcomeName({ lastHoleWinner }: PressOutcome): string {
  return lastHoleWinner === 'halved' ? 'Halved' : `Team ${lastHoleWinner} wins`;
}

function describeOutcome(outcome: PressOutcome): string {
  const describeSettlement = ({ A, B }: Settlement): string =>
    `A ${formatSigned(A)}, B ${formatSigned(B)}`;
  return `${getOutcomeName(outcome)}. No press: ${describeSettlement(outcome.withoutPress)}. With press: ${describeSettlement(outcome.withPress)}.`;
}

function AmountPair({
  settlement,
  isCompact,
}: {
  settlement: Settlement;
  isCompact: boolean;
}): ReactElement {
  return (
    <View style={[styles.pair, styles.row]}>
      {TEAMS.map((team) => (
        <AppText
          key={team}
          variant={isCompact ? 'captionBold' : 'strong'}
          color={getAmountColor(settlement[team])}
          maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
          style={isCompact && styles.compactAmount}
          numberOfLines={1}
          adjustsFontSizeToFit
          isCentered
          isFlexible
        >
          {formatSigned(settlement[team])}
        </AppText>
      ))}
    </View>
  );
}

function PairHeading({ title, color }: { title: string; color: 'muted' | 'accent' }): ReactElement {
  return (
    <View style={styles.pair}>
      <AppText variant="captionBold" color={color} isCentered>
        {title}
      </AppText>
      <View style={styles.row}>
        {TEAMS.map((team) => (
          <AppText key={team} variant="captionBold" color={`team${team}`} isCentered isFlexible>
            {team}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export function SimulationTable({ outcomes }: { outcomes: readonly PressOutcome[] }): ReactElement {
  const isCompact = outcomes.some(
    ({ withPress, withoutPress }) =>
      Math.max(Math.abs(withPress.A), Math.abs(withoutPress.A)) >= WIDE_AMOUNT,
  );
  return (
    <Card role="list" aria-label="Simulation" style={styles.table}>
      <View aria-hidden style={[styles.row, styles.heading]}>
        <AppText
          variant="captionBold"
          color="muted"
          maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
          isFlexible
        >
          Hole 18
        </AppText>
        <PairHeading title="No press" color="muted" />
        <PairHeading title="With press" color="accent" />
      </View>
      {outcomes.map((outcome) => (
        <Fragment key={outcome.lastHoleWinner}>
          <Divider />
          <View
            accessible
            role="listitem"
            aria-label={describeOutcome(outcome)}
            style={[styles.row, styles.outcome]}
          >
            <AppText variant="caption" maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT} isFlexible>
              {getOutcomeName(outcome)}
            </AppText>
            <AmountPair settlement={outcome.withoutPress} isCompact={isCompact} />
            <AmountPair settlement={outcome.withPress} isCompact={isCompact} />
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.xs, paddingRight: SPACING.xs },
  row: { flexDirection: 'row' },
  heading: { alignItems: 'flex-end' },
  outcome: { alignItems: 'center', minHeight: 36 },
  pair: { width: 104, marginLeft: SPACING.sm, rowGap: SPACING.xs },
  compactAmount: { fontSize: 12 },
});
