import { Redirect } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { StakesFields } from '../components/round/StakesFields';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { ErrorText } from '../components/ui/ErrorText';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ChoiceChips } from '../components/wizard/ChoiceChips';
import { CourseStep } from '../components/wizard/CourseStep';
import { ModeStep } from '../components/wizard/ModeStep';
import { StrokesTable } from '../components/wizard/StrokesTable';
import { TeamsStep } from '../components/wizard/TeamsStep';
import { useApp } from '../lib/hooks/useApp';
import { selectActiveRound } from '../lib/stores/rounds';
import {
  INITIAL_WIZARD_STATE,
  resolveWizard,
  WIZARD_STEPS,
  type WizardStep,
} from '../lib/stores/wizard';

const STEP_TITLES: Record<WizardStep, string> = {
  course: 'Choose the course',
  mode: 'Choose the mode',
  teams: 'Choose the teams',
  stakes: 'Set the stake',
  strokes: 'Check the strokes',
};

export default function NewRoundRoute(): ReactElement {
  const { wizard, courses, players, rounds } = useApp();
  const state = useStore(wizard);
  const { setup, error } = resolveWizard(state, useStore(courses.store), useStore(players.store));
  const activeRound = useStore(rounds.store, selectActiveRound);
  // The error is shown for the choices that Next was refused on, and goes when they change.
  const [refusedState, setRefusedState] = useState<typeof state | null>(null);
  const { step, stakes } = state;
  const stepIndex = WIZARD_STEPS.indexOf(step);

  function moveStep(offset: -1 | 1): void {
    wizard.setState({ step: WIZARD_STEPS[stepIndex + offset] ?? step });
  }

  // Android's back button and the iOS swipe return one step. A browser's Back cannot be cancelled.
  usePreventRemove(Platform.OS !== 'web' && stepIndex > 0 && !activeRound, () => moveStep(-1));

  function submitStep(): void {
    if (error && WIZARD_STEPS.indexOf(error.step) <= stepIndex) {
      setRefusedState(state);
    } else if (setup && step === 'strokes') {
      rounds.startRound(setup);
      wizard.setState(INITIAL_WIZARD_STATE);
    } else {
      moveStep(1);
    }
  }

  if (activeRound) return <Redirect href={`/round/${activeRound.id}`} />;
  return (
    <Screen
      key={step}
      header={
        <Header
          title="New round"
          onBack={stepIndex > 0 ? () => moveStep(-1) : undefined}
          subtitle={`Step ${stepIndex + 1} of ${WIZARD_STEPS.length}`}
        />
      }
      footer={refusedState === state && <ErrorText message={error?.message} />}
      actions={
        <Button
          label={step === 'strokes' ? 'Start' : 'Next'}
          variant="primary"
          onPress={submitStep}
        />
      }
    >
      <ChoiceChips />
      <AppText role="heading" aria-level={2} variant="title">
        {STEP_TITLES[step]}
      </AppText>
      {step === 'course' && <CourseStep />}
      {step === 'mode' && <ModeStep />}
      {step === 'teams' && <TeamsStep />}
      {step === 'stakes' && (
        <StakesFields value={stakes} onChange={(value) => wizard.setState({ stakes: value })} />
      )}
      {step === 'strokes' && setup && <StrokesTable setup={setup} />}
    </Screen>
  );
}
