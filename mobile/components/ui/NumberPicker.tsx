import { listIntegers, type IntegerRange } from '@backmarker/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../lib/theme';
import { Choice } from './Choice';
import { Row } from './Row';

interface NumberPickerProps {
  label: string;
  range: IntegerRange;
  value: number;
  onChange: (value: number) => void;
  getOptionLabel: (option: number) => string;
  isLarge?: boolean;
}

export function NumberPicker({
  label,
  range,
  value,
  onChange,
  getOptionLabel,
  isLarge,
}: NumberPickerProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} style={!isLarge && styles.compact}>
      {listIntegers(range).map((option) => (
        <Choice
          key={option}
          text={String(option)}
          label={getOptionLabel(option)}
          isSelected={option === value}
          isLarge={isLarge}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ compact: { gap: SPACING.xs } });
