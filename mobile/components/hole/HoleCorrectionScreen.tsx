import { correctHole, describeCorrection, scoreRound, type Round } from '@backmarker/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../lib/hooks/useApp';
import { useExitGuard } from '../../lib/hooks/useExitGuard';
import { useHoleDraft } from '../../lib/hooks/useHoleDraft';
import { HoleStrip } from '../round/HoleStrip';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { UnsavedChangesDialog } from '../ui/UnsavedChangesDialog';
import { HoleHeader } from './HoleHeader';
import { HoleSheet } from './HoleSheet';

/** Another saved hole, or the screen that this one was opened from. */
type Destination = number | 'exit';

interface HoleCorrectionScreenProps {
  round: Round;
  /** A saved hole. */
  hole: number;
}

export function HoleCorrectionScreen({ round, hole }: HoleCorrectionScreenProps): ReactElement {
  const { rounds } = useApp();
  const { gross, isChanged } = useHoleDraft(round, hole);
  const [blockedDestination, setBlockedDestination] = useState<Destination | null>(null);
  const exitScreen = useExitGuard(isChanged, () => setBlockedDestination('exit'));
  const effect = `If saved: ${describeCorrection(round, correctHole(round, hole, gross))}`;

  function navigateTo(destination: Destination): void {
    setBlockedDestination(null);
    if (destination === 'exit') exitScreen();
    else router.setParams({ hole: destination });
  }

  function saveCorrection(): void {
    rounds.correctHole(round.id, hole);
    navigateTo('exit');
  }

  return (
    <Screen
      header={<HoleHeader course={round.course} hole={hole} />}
      footer={
        <AppText variant="captionBold" color="accent" maxFontSizeMultiplier={1.4} isCentered>
          {isChanged ? 'Changed, but not saved yet.' : 'Saved hole. Change a score to correct it.'}
        </AppText>
      }
      actions={
        <>
          <Button
            label="Previous"
            isDisabled={hole === 1}
            isRepeatable
            onPress={() => (isChanged ? setBlockedDestination(hole - 1) : navigateTo(hole - 1))}
          />
          {isChanged ? (
            <Button label="Save" variant="primary" onPress={saveCorrection} />
          ) : (
            <Button
              label="Next"
              variant="primary"
              onPress={() => navigateTo(hole < round.gross.length ? hole + 1 : 'exit')}
            />
          )}
        </>
      }
    >
      <HoleStrip holes={scoreRound(round).holes} currentHole={hole} />
      <HoleSheet round={round} hole={hole} />
      {isChanged && <Notice icon="create-outline" message={effect} />}
      {blockedDestination !== null && (
        <UnsavedChangesDialog
          message={`You changed hole ${hole}. ${effect}.`}
          onSave={saveCorrection}
          onKeepEditing={() => setBlockedDestination(null)}
          onDiscard={() => {
            rounds.discardDraft(round.id, hole);
            navigateTo(blockedDestination);
          }}
        />
      )}
    </Screen>
  );
}
