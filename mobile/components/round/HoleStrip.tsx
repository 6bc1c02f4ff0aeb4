import {
  formatHoleList,
  formatWinnerMark,
  HOLE_COUNT,
  HOLE_WINNERS,
  HOLES_PER_HALF,
  listIntegers,
  type HoleWinner,
} from '@backmarker/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../lib/theme';
import { AppText } from '../ui/AppText';

const HOLE_NUMBERS = listIntegers({ min: 1, max: HOLE_COUNT });

export interface HoleStripProps {
  holes: readonly { hole: number; winner: HoleWinner }[];
  currentHole?: number;
}

function describeHoles(holes: HoleStripProps['holes']): string {
  const sentences = HOLE_WINNERS.flatMap((winner) => {
    const numbers = holes.filter((result) => result.winner === winner).map(({ hole }) => hole);
    if (numbers.length === 0) return [];
    return `${winner === 'halved' ? 'Halved' : `Team ${winner} won`} ${formatHoleList(numbers)}.`;
  });
  return sentences.join(' ') || 'No holes played yet.';
}

interface CellProps {
  hole: number;
  winner: HoleWinner | undefined;
  isCurrent: boolean;
}

const Cell = memo(function Cell({ hole, winner, isCurrent }: CellProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        winner && styles[winner],
        isCurrent && styles.current,
        hole === HOLES_PER_HALF && styles.lastOfHalf,
      ]}
    >
      {winner && (
        <AppText
          variant="captionBold"
          color={winner === 'halved' ? 'muted' : 'onFill'}
          allowFontScaling={false}
          style={styles.mark}
        >
          {formatWinnerMark(winner)}
        </AppText>
      )}
    </View>
  );
});

/** The winner of each hole, in one line. */
export function HoleStrip({ holes, currentHole }: HoleStripProps): ReactElement {
  return (
    <View accessible role="img" aria-label={describeHoles(holes)} style={useStyles().strip}>
      {HOLE_NUMBERS.map((hole) => (
        <Cell
          key={hole}
          hole={hole}
          winner={holes.find((result) => result.hole === hole)?.winner}
          isCurrent={hole === currentHole}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  strip: { flexDirection: 'row', gap: 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 22,
    borderWidth: 1,
    borderColor: palette.rule,
    borderRadius: 5,
  },
  lastOfHalf: { marginRight: 4 },
  current: { borderWidth: 2, borderColor: palette.accent },
  mark: { fontSize: 11 },
  A: { borderColor: palette.teamA, backgroundColor: palette.teamA },
  B: { borderColor: palette.teamB, backgroundColor: palette.teamB },
  halved: { backgroundColor: palette.rule },
}));
