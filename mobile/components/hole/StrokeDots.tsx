import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../../lib/theme';

interface StrokeDotsProps extends ViewProps {
  strokeCount: number;
  size: 'small' | 'large';
}

export function StrokeDots({
  strokeCount,
  size,
  style,
  ...viewProps
}: StrokeDotsProps): ReactElement | null {
  const styles = useStyles();
  if (strokeCount === 0) return null;
  return (
    <View style={[styles.dots, style]} {...viewProps}>
      {Array.from({ length: strokeCount }, (_, index) => (
        <View key={index} style={[styles.dot, styles[size]]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  dots: { flexDirection: 'row', gap: 2 },
  dot: { borderRadius: 5, backgroundColor: palette.accent },
  small: { width: 4, height: 4 },
  large: { width: 10, height: 10 },
}));
