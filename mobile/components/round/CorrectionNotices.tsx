import type { Round } from '@backmarker/core';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../lib/hooks/useApp';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

/** Says what the last correction changed, and points to one that was interrupted before saving. */
export function CorrectionNotices({ round }: { round: Round }): ReactElement | null {
  const { store, correctionReport } = useApp().rounds;
  const report = useStore(correctionReport);
  const unsavedHole = useStore(store, ({ entries }) =>
    Object.keys(entries[round.id]?.data?.drafts ?? {}).find(
      (hole) => Number(hole) <= round.gross.length,
    ),
  );
  // Screens lower in the stack stay mounted, and would each announce the same notice.
  if (!useIsFocused()) return null;

  return (
    <>
      {report?.roundId === round.id && (
        <Notice
          icon="checkmark-circle"
          message={`Corrected. ${report.description}`}
          action={
            <IconButton
              icon="close"
              label="Dismiss"
              onPress={() => correctionReport.setState(null, true)}
            />
          }
        />
      )}
      {unsavedHole !== undefined && (
        <Notice
          icon="warning"
          isError
          message={`A change to hole ${unsavedHole} is waiting. It does not count until you save it.`}
          action={
            <IconButton
              icon="chevron-forward"
              label={`Review hole ${unsavedHole}`}
              onPress={() => router.navigate(`/round/${round.id}/hole/${unsavedHole}`)}
            />
          }
        />
      )}
    </>
  );
}
