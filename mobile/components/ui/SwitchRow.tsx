import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { SPACING, usePalette } from '../../lib/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row, RowBody } from './Row';

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Card>
      <Row>
        <RowBody>
          <AppText variant="strong">{label}</AppText>
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        </RowBody>
        <Switch
          aria-label={label}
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
