import { getTeamLabels, MODE_NAMES } from '@backmarker/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../lib/hooks/useApp';
import { findFourBall, WIZARD_STEPS, type WizardStep } from '../../lib/stores/wizard';
import { createStyleHook, RADIUS } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

/** The choices of the steps before the current one. */
export function ChoiceChips(): ReactElement {
  const styles = useStyles();
  const { wizard, courses, players } = useApp();
  const { step, courseId, mode, teams, stakes } = useStore(wizard);
  const course = useStore(courses.store).find(({ id }) => id === courseId);
  const fourBall = findFourBall(teams, useStore(players.store));
  const choices: Partial<Record<WizardStep, string>> = {
    course: course?.name,
    mode: MODE_NAMES[mode],
    teams: fourBall && Object.values(getTeamLabels(fourBall)).join(' v '),
    stakes: `Stake ${stakes.stake.trim()} · press at ${stakes.pressTrigger} down`,
  };

  return (
    <Row style={styles.chips}>
      {WIZARD_STEPS.slice(0, WIZARD_STEPS.indexOf(step)).map((earlierStep) => (
        <View key={earlierStep} style={styles.chip}>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {choices[earlierStep]}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  chips: { flexWrap: 'wrap', gap: 6 },
  chip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: palette.rule,
    borderRadius: RADIUS.card,
  },
}));
