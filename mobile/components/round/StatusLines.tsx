import { buildStatusLines, type BetStatus, type StatusItem } from '@backmarker/core';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTeamColor } from '../../lib/palette';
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
  /** Why presses are opening. They come first, so that many bets cannot push them out of view. */
  pressNotes?: readonly string[];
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

export function StatusLines({
  caption,
  bets,
  currentHole,
  pressNotes = [],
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
      {pressNotes.length > 0 && (
        <>
          <AppText variant="captionBold" color="accent">
            {pressNotes.join('\n')}
          </AppText>
          <Divider />
        </>
      )}
      {lines.map((line, index) => (
        <Fragment key={line.competition}>
          {index > 0 && <Divider />}
          <Line items={isExpanded ? line.items : line.condensedItems} />
          {flag && line.competition === 'match' ? (
            <AppText variant="captionBold" color="lost">
              {flag}
            </AppText>
          ) : null}
        </Fragment>
      ))}
      {isExpandable && (
        <Touchable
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
