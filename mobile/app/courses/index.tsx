import { describeCoursePar } from '@backmarker/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { ListItem } from '../../components/ui/ListItem';
import { Screen } from '../../components/ui/Screen';
import { useApp } from '../../lib/hooks/useApp';

export default function CoursesRoute(): ReactElement {
  const courses = useStore(useApp().courses.store);
  return (
    <Screen
      header={<Header title="Courses" />}
      actions={
        <Button
          label="Add a course"
          variant="primary"
          onPress={() => router.navigate('/courses/new')}
        />
      }
    >
      {courses.length === 0 && (
        <EmptyState
          icon="flag-outline"
          title="Add your course"
          message="Copy par and stroke index from its card once, and every round loads them."
        />
      )}
      {courses.map(({ id, name, holes }) => (
        <ListItem
          key={id}
          title={name}
          description={describeCoursePar(holes)}
          onPress={() => router.navigate(`/courses/${id}`)}
        />
      ))}
    </Screen>
  );
}
