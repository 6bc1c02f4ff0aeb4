import { useState, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStore } from 'zustand';
import { doubleTapGuard, lockControls } from '../../lib/doubleTapGuard';

interface TouchableProps extends PressableProps {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** For a control that stays where it is when pressed: it starts no double-tap lock. */
  isRepeatable?: boolean;
}

/** The base of every control. One that appears during a double-tap lock waits for that lock's end. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  isRepeatable,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const [lockIdAtMount] = useState(() => doubleTapGuard.getState().lockId);
  const isLocked = useStore(
    doubleTapGuard,
    ({ lockId }) => lockId !== null && lockId === lockIdAtMount,
  );

  function handlePress(): void {
    if (!isRepeatable) lockControls();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={isLocked || disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
