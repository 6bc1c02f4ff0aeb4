import {
  describeCourseHole,
  describeHoleWinner,
  formatWinnerMark,
  getPlayerLabels,
  getPlayerTeam,
  getScorecardLabels,
  getWinningTeam,
  mapFourBall,
  type FourBall,
  type Round,
  type ScorecardHole,
  type ScorecardSection,
} from '@backmarker/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTeamColor } from '../../lib/palette';
import { SPACING } from '../../lib/theme';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { GrossCell, TextCell } from './GridCell';

interface HoleColumnProps {
  hole: ScorecardHole;
  labels: FourBall<string>;
  onPress: () => void;
}

function describeColumn(hole: ScorecardHole, labels: FourBall<string>): string {
  const heading = `Hole ${hole.hole}. ${describeCourseHole(hole)}`;
  if (!hole.score) return `${heading}. Not played`;
  const { gross, net, winner } = hole.score;
  const scores = mapFourBall(
    labels,
    (label, index) => `${label} ${gross[index]}, net ${net[index]}`,
  );
  return [heading, ...scores, describeHoleWinner(winner)].join('. ');
}

function HoleColumn({ hole, labels, onPress }: HoleColumnProps): ReactElement {
  const { par, strokeIndex, strokes, score } = hole;
  return (
    <Touchable
      aria-label={describeColumn(hole, labels)}
      disabled={!score}
      onPress={onPress}
      style={styles.holeColumn}
    >
      <TextCell row="detail" text={hole.hole} color="accent" isBold />
      <TextCell row="detail" text={par} />
      <TextCell row="detail" text={strokeIndex} />
      {mapFourBall(strokes, (strokeCount, index) => (
        <GrossCell key={index} gross={score?.gross[index]} par={par} strokeCount={strokeCount} />
      ))}
      <TextCell
        row="detail"
        text={score ? formatWinnerMark(score.winner) : undefined}
        color={getTeamColor(score && getWinningTeam(score.winner))}
        isBold
      />
    </Touchable>
  );
}

function NameColumn({ players }: Pick<Round, 'players'>): ReactElement {
  return (
    <View aria-hidden style={styles.nameColumn}>
      <TextCell row="detail" text="Hole" color="accent" isBold isLeading />
      <TextCell row="detail" text="Par" isLeading />
      <TextCell row="detail" text="SI" isLeading />
      {mapFourBall(getScorecardLabels(players), (label, index) => (
        <TextCell
          key={index}
          row="player"
          text={label}
          color={getTeamColor(getPlayerTeam(index))}
          isBold
          isLeading
        />
      ))}
      <TextCell row="detail" text="Won" isLeading />
    </View>
  );
}

function TotalColumn({
  half,
  labels,
}: {
  half: ScorecardSection;
  labels: FourBall<string>;
}): ReactElement {
  const totals = mapFourBall(labels, (_label, index) => half.totals?.[index].gross);
  const descriptions = mapFourBall(labels, (label, index) => `${label} ${totals[index] ?? 'none'}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${half.label}, par ${half.par}: ${descriptions.join(', ')}`}
      style={styles.totalColumn}
    >
      <TextCell row="detail" text={half.label} color="accent" isBold />
      <TextCell row="detail" text={half.par} />
      <TextCell row="detail" text={undefined} />
      {totals.map((total, index) => (
        <TextCell key={index} row="player" text={total} color="text" isBold />
      ))}
      <TextCell row="detail" text={undefined} />
    </View>
  );
}

interface HalfGridProps extends Pick<Round, 'players'> {
  half: ScorecardSection;
  onSelectHole: (hole: number) => void;
}

/** Nine holes. Each hole is one column, so that the whole column is its tap target. */
export function HalfGrid({ players, half, onSelectHole }: HalfGridProps): ReactElement {
  const labels = getPlayerLabels(players);
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        <NameColumn players={players} />
        {half.holes.map((hole) => (
          <HoleColumn
            key={hole.hole}
            hole={hole}
            labels={labels}
            onPress={() => onSelectHole(hole.hole)}
          />
        ))}
        <TotalColumn half={half} labels={labels} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: -SPACING.sm, padding: 0, overflow: 'hidden' },
  // Hides the first row's top border behind the card's own.
  grid: { flexDirection: 'row', marginTop: -1 },
  nameColumn: { width: 62 },
  holeColumn: { flex: 1 },
  totalColumn: { flex: 1.25 },
});
