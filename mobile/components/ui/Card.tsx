import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook, RADIUS, SPACING } from '../../lib/theme';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
}

export function Card({ isHighlighted, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isHighlighted && styles.highlighted, style]} {...viewProps} />;
}

const useStyles = createStyleHook((palette) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: palette.rule,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  highlighted: { borderColor: palette.accent },
}));
