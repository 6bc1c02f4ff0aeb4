import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ShortcutCardProps {
  icon: IconName;
  title: string;
  savedCount: number;
  onPress: () => void;
}

export function ShortcutCard({
  icon,
  title,
  savedCount,
  onPress,
}: ShortcutCardProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <Card style={styles.card}>
        <Icon name={icon} size={28} />
        <AppText variant="strong" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText color="muted" maxFontSizeMultiplier={1.5}>
          {savedCount > 0 ? `${savedCount} saved` : 'None yet'}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1 },
  card: { gap: SPACING.xs, padding: SPACING.lg },
});
