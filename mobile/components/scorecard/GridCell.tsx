import { classifyGross, type GrossClass } from '@backmarker/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../../lib/palette';
import { createStyleHook } from '../../lib/theme';
import { StrokeDots } from '../hole/StrokeDots';
import { AppText, GRID_FONT_SCALE_LIMIT } from '../ui/AppText';

interface TextCellProps {
  text: string | number | undefined;
  /** The grid is laid out in columns, so every cell of a row has that row's fixed height. */
  row: 'detail' | 'player';
  color?: ColorRole;
  isBold?: boolean;
  isLeading?: boolean;
}

export function TextCell({
  text,
  row,
  color = 'muted',
  isBold,
  isLeading,
}: TextCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, styles[row], isLeading && styles.leading]}>
      <AppText
        variant={isBold ? 'captionBold' : 'caption'}
        color={color}
        maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

type Ring = 'circle' | 'square' | null;

/** The outer and inner outline of each class of score, as on a paper card. */
const RINGS: Record<GrossClass, [Ring, Ring]> = {
  eagle: ['circle', 'circle'],
  birdie: ['circle', null],
  par: [null, null],
  bogey: ['square', null],
  doubleBogey: ['square', 'square'],
};

interface GrossCellProps {
  gross: number | undefined;
  par: number;
  strokeCount: number;
}

export function GrossCell({ gross, par, strokeCount }: GrossCellProps): ReactElement {
  const styles = useStyles();
  const [outerRing, innerRing] = RINGS[classifyGross(gross ?? par, par)];
  return (
    <View style={[styles.cell, styles.player]}>
      {outerRing && <View style={[styles.outerRing, styles[outerRing]]} />}
      {innerRing && <View style={[styles.innerRing, styles[innerRing]]} />}
      <AppText
        variant="caption"
        color={outerRing === 'circle' ? 'won' : 'text'}
        allowFontScaling={false}
      >
        {gross}
      </AppText>
      <StrokeDots strokeCount={strokeCount} size="small" style={styles.dots} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: palette.rule,
  },
  detail: { height: 27 },
  player: { height: 37 },
  leading: { alignItems: 'stretch', paddingLeft: 6 },
  text: { fontSize: 12, lineHeight: 14 },
  outerRing: { position: 'absolute', width: '92%', maxWidth: 24, height: 24, borderWidth: 1 },
  innerRing: { position: 'absolute', width: '75%', maxWidth: 20, height: 20, borderWidth: 1 },
  circle: { borderColor: palette.won, borderRadius: 12 },
  square: { borderColor: palette.outline },
  dots: { position: 'absolute', top: 1, right: 2 },
}));
