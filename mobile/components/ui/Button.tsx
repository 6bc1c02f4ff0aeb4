import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { doubleTapGuard } from '../../lib/doubleTapGuard';
import type { ColorRole } from '../../lib/palette';
import { createStyleHook, RADIUS, SIZES, SPACING } from '../../lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onFill',
  secondary: 'text',
  danger: 'lost',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** Exempts a harmless button from the double-tap guard. */
  isRepeatable?: boolean;
}

/** Shares the width of a `ButtonRow`. It obeys every double-tap lock, even if already mounted. */
export function Button({
  label,
  onPress,
  variant = 'secondary',
  isDisabled = false,
  isRepeatable = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const isLocked = useStore(doubleTapGuard, (guard) => guard.lockId !== null && !isRepeatable);

  return (
    <Touchable
      disabled={isDisabled || isLocked}
      // Otherwise `disabled` changes the tab index of the focused button, which forces a layout.
      tabIndex={0}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <AppText variant="bodyBold" color={LABEL_COLORS[variant]} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: 72,
    minHeight: SIZES.largeTouchTarget,
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
  primary: { flexGrow: 2.5, borderColor: palette.accent, backgroundColor: palette.accent },
  secondary: { borderColor: palette.rule },
  danger: { borderColor: palette.lost },
  disabled: { opacity: 0.4 },
}));
