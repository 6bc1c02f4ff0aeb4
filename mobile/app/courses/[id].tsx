import type { ReactElement } from 'react';
import { CourseForm } from '../../components/courses/CourseForm';
import { NotFoundScreen } from '../../components/shell/NotFoundScreen';
import { useApp } from '../../lib/hooks/useApp';
import { useRouteItem } from '../../lib/hooks/useRouteItem';

export default function EditCourseRoute(): ReactElement {
  const { courses } = useApp();
  const course = useRouteItem(courses);
  if (!course)
    return <NotFoundScreen title="Course not found" message="This course is not on this phone." />;
  return (
    <CourseForm
      title="Edit course"
      subtitle="For new rounds only"
      course={course}
      onSave={(details) => courses.saveItem({ ...course, ...details })}
      deletion={{ itemName: course.name, onDelete: () => courses.deleteItem(course.id) }}
    />
  );
}
