import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyleHook, FONTS, RADIUS, SPACING, usePalette } from '../../lib/theme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        returnKeyType="done"
        cursorColor={usePalette().accent}
        style={[styles.input, error !== undefined && styles.invalid]}
        {...inputProps}
      />
      <ErrorText message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: { gap: 6, marginTop: SPACING.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: FONTS.regular,
    fontSize: 17,
  },
  invalid: { borderColor: palette.lost },
}));
