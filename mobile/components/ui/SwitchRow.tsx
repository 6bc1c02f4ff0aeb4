import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { SPACING, usePalette } from '../../lib/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The text toggles the switch too, which makes the whole row its tap target. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Card>
      <Row>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onChange(!value)}
          style={styles.label}
        >
          <AppText variant="strong">{label}</AppText>
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        </Pressable>
        <Switch
          // Unlike View, Switch does not translate `aria-label` for the native platforms.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          hitSlop={SPACING.md}
          trackColor={{ false: palette.outline, true: palette.accent }}
          thumbColor={palette.switchThumb}
          // @ts-expect-error react-native-web's name for the thumb colour while `value` is true.
          activeThumbColor={palette.switchThumb}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1, gap: 2 } });
