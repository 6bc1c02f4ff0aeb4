import { buildStatusLines, type BetStatus, type StatusItem } from '@backmarker/core';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getTeamColor } from '../../lib/palette';
import { SIZES, SPACING } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Touchable } from '../ui/Touchable';

interface StatusLinesProps {
  bets: readonly BetStatus[];
  currentHole: number;
  /** Why presses are opening. They come first, so that many bets cannot push them out of view. */
  pressNotes?: readonly string[];
  flag?: string | null;
}

/** Replaces spaces with no-break spaces, so that a line wraps only between bets. */
function preventWrapping(text: string): string {
  return text.replace(/([^,]) /g, '$1\u00A0');
}

function Line({ items }: { items: readonly StatusItem[] }): ReactElement {
  return (
    <AppText>
      {items.map(({ name, status, leader }, index) => (
        <Fragment key={index}>
          {`${index > 0 ? '; ' : ''}${preventWrapping(`${name}: `)}`}
          <AppText variant="bodyBold" color={getTeamColor(leader)}>
            {preventWrapping(status)}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}

export function StatusLines({
  bets,
  currentHole,
  pressNotes = [],
  flag,
}: StatusLinesProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = buildStatusLines(bets, currentHole);
  const isExpandable = lines.some((line) => line.condensedItems.length < line.items.length);
  return (
    <Card role="group" aria-label="Status of the bets">
      {pressNotes.map((note) => (
        <Fragment key={note}>
          <AppText variant="bodyBold" color="accent">
            {note}
          </AppText>
          <Divider />
        </Fragment>
      ))}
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
  toggle: {
    justifyContent: 'center',
    minHeight: SIZES.minTouchTarget,
    marginVertical: -SPACING.sm,
  },
});
