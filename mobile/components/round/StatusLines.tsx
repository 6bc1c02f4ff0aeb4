import {
  buildStatusLines,
  type BetStatus,
  type Competition,
  type StatusItem,
} from '@backmarker/core';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTeamColor, type ColorRole } from '../../lib/palette';
import { SIZES, SPACING } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Touchable } from '../ui/Touchable';

interface StatusLinesProps {
  /** The moment that `bets` describe, such as "On the tee". */
  caption?: string;
  bets: readonly BetStatus[];
  currentHole: number;
  /** Says why a press has just opened in `competition`. */
  getPressNote?: (competition: Competition) => string | null;
  flag?: string | null;
}

/** Each bet is its own text node, so that a line wraps between bets rather than within one. */
function Line({ items }: { items: readonly StatusItem[] }): ReactElement {
  return (
    <View accessible style={styles.line}>
      {items.map(({ name, status, leader }, index) => (
        <AppText key={index} style={styles.item}>
          {`${name}: `}
          <AppText variant="bodyBold" color={getTeamColor(leader)}>
            {status}
          </AppText>
          {index < items.length - 1 && '; '}
        </AppText>
      ))}
    </View>
  );
}

function Note({ text, color }: { text?: string | null; color: ColorRole }): ReactElement | null {
  if (!text) return null;
  return (
    <AppText variant="captionBold" color={color}>
      {text}
    </AppText>
  );
}

export function StatusLines({
  caption,
  bets,
  currentHole,
  getPressNote,
  flag,
}: StatusLinesProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = buildStatusLines(bets, currentHole);
  const isExpandable = lines.some((line) => line.condensedItems.length < line.items.length);
  return (
    <Card role="group" aria-label="Status of the bets" style={styles.card}>
      {caption ? (
        <AppText variant="label" color="muted">
          {caption}
        </AppText>
      ) : null}
      {lines.map((line, index) => (
        <Fragment key={line.competition}>
          {index > 0 && <Divider />}
          <Line items={isExpanded ? line.items : line.condensedItems} />
          <Note text={getPressNote?.(line.competition)} color="accent" />
          {line.competition === 'match' && <Note text={flag} color="lost" />}
        </Fragment>
      ))}
      {isExpandable && (
        <Touchable
          isRepeatable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="captionBold" color="accent" isCentered>
            {isExpanded ? 'Show fewer' : 'Show every press'}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  item: { flexShrink: 1 },
  toggle: {
    justifyContent: 'center',
    minHeight: SIZES.minTouchTarget,
    marginVertical: -SPACING.sm,
  },
});
