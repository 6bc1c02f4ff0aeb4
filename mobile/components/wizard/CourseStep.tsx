import { describeCoursePar, describeTerms, getTeamLabels, type Round } from '@backmarker/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../lib/hooks/useApp';
import { selectNewestRound } from '../../lib/stores/rounds';
import { copyRoundChoices, resolveWizard } from '../../lib/stores/wizard';
import { ListItem, OptionItem } from '../ui/ListItem';
import { SectionLabel } from '../ui/SectionLabel';

function describeRound(round: Round): string {
  const { A, B } = getTeamLabels(round.players);
  return `${round.course.name} · ${A} v ${B}\n${describeTerms(round)}`;
}

export function CourseStep(): ReactElement {
  const { wizard, courses, players, rounds } = useApp();
  const savedCourses = useStore(courses.store);
  const courseId = useStore(wizard, (state) => state.courseId);
  const lastRound = useStore(rounds.store, selectNewestRound);

  function repeatRound(round: Round): void {
    const choices = copyRoundChoices(round);
    // If one of its players has been deleted since, the wizard stops at the teams step.
    const { error } = resolveWizard(choices, savedCourses, players.store.getState());
    wizard.setState({ ...choices, step: error?.step ?? choices.step });
  }

  return (
    <>
      {lastRound && savedCourses.some(({ id }) => id === lastRound.course.id) && (
        <ListItem
          title="Same as last round"
          description={describeRound(lastRound)}
          icon="repeat"
          isHighlighted
          onPress={() => repeatRound(lastRound)}
        />
      )}
      {savedCourses.length > 0 && <SectionLabel title="Saved courses" />}
      {savedCourses.map(({ id, name, holes }) => (
        <OptionItem
          key={id}
          title={name}
          description={describeCoursePar(holes)}
          isSelected={id === courseId}
          onPress={() => wizard.setState({ courseId: id })}
        />
      ))}
      <ListItem
        title="Add a course"
        description="Copy par and stroke index from its card."
        icon="add"
        onPress={() => router.navigate('/courses/new?from=wizard')}
      />
    </>
  );
}
