import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useKeyboardVisible } from '../../lib/hooks/useKeyboardVisible';
import { SPACING } from '../../lib/theme';
import { ButtonRow } from './ButtonRow';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Fixed above `actions`. */
  footer?: ReactNode;
  /** Buttons, fixed at the bottom within reach of a thumb. */
  actions?: ReactNode;
  /** The tab bar already clears the bottom safe area. */
  isInTabs?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  header,
  footer,
  actions,
  isInTabs,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const isKeyboardVisible = useKeyboardVisible();
  return (
    <SafeAreaView edges={isInTabs || isKeyboardVisible ? [] : ['bottom']} style={styles.screen}>
      {header}
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {actions ? (
        <View style={styles.footer}>
          {footer}
          <ButtonRow>{actions}</ButtonRow>
        </View>
      ) : null}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: 10, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
