import type { CourseDetails } from '@backmarker/core';
import type { ReactElement } from 'react';
import { CourseForm } from '../../components/courses/CourseForm';
import { useApp } from '../../lib/hooks/useApp';

export default function NewCourseRoute(): ReactElement {
  const { courses, wizard, createId } = useApp();

  function addCourse(details: CourseDetails): void {
    const id = createId();
    courses.saveItem({ id, ...details });
    // The course just added is almost always the one about to be played.
    wizard.setState({ courseId: id });
  }

  return <CourseForm title="New course" onSave={addCourse} />;
}
