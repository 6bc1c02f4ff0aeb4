import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { unlockControls } from '../../lib/doubleTapGuard';
import { createStyleHook, RADIUS, SIZES } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface StepperButtonProps {
  icon: 'add' | 'remove';
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function StepperButton({
  icon,
  label,
  isDisabled,
  onPress,
}: StepperButtonProps): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    // A button press that follows a stepper press cannot be the second half of a double tap.
    unlockControls();
    onPress();
    void impactAsync(ImpactFeedbackStyle.Light);
  }

  return (
    <Touchable
      isRepeatable
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={28} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.largeTouchTarget,
    height: SIZES.largeTouchTarget,
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: RADIUS.control,
    backgroundColor: palette.accentTint,
  },
  disabled: { opacity: 0.35 },
}));
