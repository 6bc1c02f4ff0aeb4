import type { Round } from '@backmarker/core';
import type { ReactElement } from 'react';
import { formatDate } from '../../lib/dates';
import { useApp } from '../../lib/hooks/useApp';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteRoundDialogProps {
  round: Round;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteRoundDialog({
  round,
  onClose,
  onDeleted,
}: DeleteRoundDialogProps): ReactElement {
  const { rounds } = useApp();
  return (
    <ConfirmDialog
      title="Delete this round?"
      message={`${round.course.name}, ${formatDate(round.startedAt)}. Its card and settlement cannot be brought back.`}
      confirmLabel="Delete"
      onClose={onClose}
      onConfirm={() => {
        rounds.deleteRound(round.id);
        onDeleted?.();
      }}
    />
  );
}
