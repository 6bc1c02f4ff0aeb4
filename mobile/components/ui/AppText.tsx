import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorRole } from '../../lib/palette';
import { createStyleHook, FONTS } from '../../lib/theme';

const variants = StyleSheet.create({
  display: { fontFamily: FONTS.serif, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONTS.serif, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28 },
  figure: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 34 },
  amount: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  flexible: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minWidth: 0 },
});

const useColorStyles = createStyleHook((palette) =>
  Object.fromEntries(Object.entries(palette).map(([role, color]) => [role, { color }])),
);

/** For text in a cell of fixed size, such as a scorecard's. */
export const GRID_FONT_SCALE_LIMIT = 1.15;
const FONT_SCALE_LIMIT = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorRole;
  isCentered?: boolean;
  /** Takes the remaining width of a row, and wraps within it. */
  isFlexible?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isFlexible,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={FONT_SCALE_LIMIT}
      style={[
        styles.tabular,
        variants[variant],
        isCentered && styles.centered,
        isFlexible && styles.flexible,
        style,
        colorStyles[color],
      ]}
      {...textProps}
    />
  );
}
