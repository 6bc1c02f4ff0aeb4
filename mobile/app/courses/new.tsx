import type { CourseDetails } from '@backmarker/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourseForm } from '../../components/courses/CourseForm';
import { useApp } from '../../lib/hooks/useApp';

export default function NewCourseRoute(): ReactElement {
  const { courses, wizard, createId } = useApp();
  const isInWizard = useLocalSearchParams().from === 'wizard';

  function addCourse(details: CourseDetails): void {
    const id = createId();
    courses.saveItem({ id, ...details });
    if (isInWizard) wizard.setState({ courseId: id });
  }

  return <CourseForm title="New course" onSave={addCourse} />;
}
