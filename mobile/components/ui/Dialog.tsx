import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, RADIUS, SIZES, SPACING } from '../../lib/theme';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Touchable } from './Touchable';

interface DialogProps extends PropsWithChildren {
  title: string;
  actions: ReactNode;
  /** Called by the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

/** A bottom sheet, open while mounted. */
export function Dialog({ title, actions, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={[styles.overlay, { paddingTop: insets.top + SPACING.xl }]}>
        <Touchable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          <ScrollView key={title} tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <ButtonRow>{actions}</ButtonRow>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    flexShrink: 1,
    gap: SPACING.md,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    padding: SPACING.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.outline,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.background,
  },
  content: { gap: SPACING.sm },
}));
