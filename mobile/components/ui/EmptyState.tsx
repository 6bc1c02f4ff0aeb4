import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING, usePalette } from '../../lib/theme';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** `children` are the buttons that lead on from this state. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={44} />
      <AppText role="heading" aria-level={2} variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="muted" isCentered>
        {message}
      </AppText>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

export function LoadingState(): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator accessibilityLabel="Loading" size="large" color={usePalette().accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
});
