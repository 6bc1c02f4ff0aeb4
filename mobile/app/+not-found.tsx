import type { ReactElement } from 'react';
import { NotFoundScreen } from '../components/shell/NotFoundScreen';

export default function NotFoundRoute(): ReactElement {
  return (
    <NotFoundScreen
      title="Page not found"
      message="If you followed a link, check that it was copied whole."
    />
  );
}
