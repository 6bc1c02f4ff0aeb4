import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, SPACING } from '../../lib/theme';
import { AppText } from './AppText';
import { Row } from './Row';

export function SectionLabel({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <View style={styles.diamond} />
      <AppText role="heading" aria-level={2} variant="label" color="muted" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.rule} />
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { marginTop: SPACING.sm },
  diamond: {
    width: 6,
    height: 6,
    backgroundColor: palette.accent,
    transform: [{ rotate: '45deg' }],
  },
  title: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1, backgroundColor: palette.rule },
}));
