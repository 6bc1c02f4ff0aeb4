import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../lib/hooks/useApp';
import { SPACING } from '../../lib/theme';
import { Notice } from '../ui/Notice';

export function NotSavedBanner(): ReactElement | null {
  const hasFailedWrites = useStore(useApp().storageStatus, (status) => status.hasFailedWrites);
  if (!hasFailedWrites) return null;
  return (
    <View style={styles.banner}>
      <Notice
        icon="warning"
        isError
        message="Not saved. The phone’s storage may be full. Keep Backmarker open: it keeps trying."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
