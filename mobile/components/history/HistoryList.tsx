import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SPACING } from '../../lib/theme';
import { HistoryRow } from './HistoryRow';

function renderRow({ item: roundId }: ListRenderItemInfo<string>): ReactElement {
  return (
    <View style={styles.row}>
      <HistoryRow roundId={roundId} />
    </View>
  );
}

export function HistoryList({ roundIds }: { roundIds: readonly string[] }): ReactElement {
  return (
    <GestureHandlerRootView>
      <FlatList
        data={roundIds}
        keyExtractor={(roundId) => roundId}
        renderItem={renderRow}
        windowSize={5}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
