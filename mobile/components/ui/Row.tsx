import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../lib/theme';

export function Row({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.row, style]} {...viewProps} />;
}

/** Takes the remaining width of a `Row`. */
export function RowBody({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.body, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  body: { flex: 1, gap: 2 },
});
