import type { ReactElement } from 'react';
import { CourseForm } from '../../../../components/courses/CourseForm';
import { RoundLoader } from '../../../../components/round/RoundLoader';
import { useApp } from '../../../../lib/hooks/useApp';

export default function CourseCorrectionRoute(): ReactElement {
  const { rounds } = useApp();
  return (
    <RoundLoader>
      {({ id, course }) => (
        <CourseForm
          title="Correct the course"
          subtitle="For this round only"
          course={course}
          onSave={(details) => rounds.correctSetup(id, { course: { ...course, ...details } })}
        />
      )}
    </RoundLoader>
  );
}
