import { LIMITS, type HoleInput } from '@backmarker/core';
import { memo, type ReactElement } from 'react';
import { createStyleHook, RADIUS, SIZES } from '../../lib/theme';
import { AppText, GRID_FONT_SCALE_LIMIT } from '../ui/AppText';
import { NumberPicker } from '../ui/NumberPicker';
import { Row, RowBody } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

export const HOLE_ROW_HEIGHT = SIZES.minTouchTarget + 6;

interface HoleRowProps extends HoleInput {
  hole: number;
  isSelected: boolean;
  isInvalid: boolean;
  onChangePar: (hole: number, par: number) => void;
  onSelect: (hole: number) => void;
}

export function HoleRowHeadings(): ReactElement {
  const styles = useStyles();
  const textProps = {
    variant: 'captionBold',
    color: 'muted',
    maxFontSizeMultiplier: GRID_FONT_SCALE_LIMIT,
    isCentered: true,
  } as const;
  return (
    <Row aria-hidden>
      <AppText {...textProps} style={styles.holeColumn}>
        Hole
      </AppText>
      <AppText {...textProps} isFlexible>
        Par
      </AppText>
      <AppText {...textProps} style={styles.strokeIndexColumn}>
        Stroke index
      </AppText>
    </Row>
  );
}

/** Memoized, so that a tap renders the rows that changed rather than all 18. */
export const HoleRow = memo(function HoleRow({
  hole,
  par,
  strokeIndex,
  isSelected,
  isInvalid,
  onChangePar,
  onSelect,
}: HoleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <AppText
        variant="strong"
        color={isSelected ? 'accent' : 'text'}
        maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
        isCentered
        style={styles.holeColumn}
      >
        {hole}
      </AppText>
      <RowBody>
        <NumberPicker
          label={`Hole ${hole} par`}
          range={LIMITS.par}
          value={par}
          getOptionLabel={(option) => `Hole ${hole} par ${option}`}
          onChange={(option) => onChangePar(hole, option)}
        />
      </RowBody>
      <Touchable
        isRepeatable
        role="radio"
        aria-label={`Hole ${hole} stroke index: ${strokeIndex ?? 'blank'}`}
        aria-checked={isSelected}
        onPress={() => onSelect(hole)}
        style={[
          styles.strokeIndexColumn,
          styles.strokeIndex,
          isInvalid && styles.invalid,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant="strong"
          color={isInvalid ? 'lost' : 'text'}
          maxFontSizeMultiplier={1.5}
          isCentered
        >
          {strokeIndex ?? (isInvalid ? '?' : '')}
        </AppText>
      </Touchable>
    </Row>
  );
});

const useStyles = createStyleHook((palette) => ({
  row: { gap: 6, height: HOLE_ROW_HEIGHT },
  holeColumn: { width: 36 },
  strokeIndexColumn: { width: 52 },
  strokeIndex: {
    justifyContent: 'center',
    height: SIZES.minTouchTarget,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.lost },
  selected: { borderWidth: 3, borderColor: palette.accent, backgroundColor: palette.accentTint },
}));
