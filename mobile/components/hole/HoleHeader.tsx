import { describeCourseHole, getCourseHole, type Round } from '@backmarker/core';
import type { ReactElement, ReactNode } from 'react';
import { Header } from '../ui/Header';

interface HoleHeaderProps extends Pick<Round, 'course'> {
  hole: number;
  action?: ReactNode;
}

export function HoleHeader({ course, hole, action }: HoleHeaderProps): ReactElement {
  const subtitle = describeCourseHole(getCourseHole(course, hole));
  return <Header title={`Hole ${hole}`} subtitle={subtitle} action={action} />;
}
