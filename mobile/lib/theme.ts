import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DAYLIGHT_PALETTE, NIGHT_PALETTE, type Palette } from './palette';

export const FONTS = {
  serif: 'SourceSerif4_700Bold',
  regular: 'Inter_500Medium',
  bold: 'Inter_700Bold',
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 12, card: 16 } as const;

export const SIZES = {
  minTouchTarget: 44,
  /** Steppers and main buttons, which are tapped in a glove. */
  largeTouchTarget: 56,
  maxContentWidth: 480,
} as const;

export type ThemeName = 'night' | 'daylight';

const PALETTES: Record<ThemeName, Palette> = {
  night: NIGHT_PALETTE,
  daylight: DAYLIGHT_PALETTE,
};

export const ThemeContext = createContext<ThemeName>('night');

export function usePalette(): Palette {
  return PALETTES[use(ThemeContext)];
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createStyleHook<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (palette: Palette) => T,
): () => T {
  const styleSheets = {
    night: StyleSheet.create(buildStyles(PALETTES.night)),
    daylight: StyleSheet.create(buildStyles(PALETTES.daylight)),
  };
  return function useStyles() {
    return styleSheets[use(ThemeContext)];
  };
}
