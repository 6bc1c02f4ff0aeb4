import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../lib/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
}

interface HeaderProps extends TabHeaderProps {
  onBack?: () => void;
  /** An `IconButton` for the trailing corner. */
  action?: ReactNode;
}

export function Header({ title, subtitle, onBack, action }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack ?? (() => router.back())} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3} isCentered>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.3} isCentered>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

export function TabHeader({ title, subtitle }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText color="muted" maxFontSizeMultiplier={1.3}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  titles: { flex: 1 },
  action: { width: SIZES.minTouchTarget },
  tabHeader: { padding: SPACING.lg, paddingTop: SPACING.xl },
});
