import type { ReactElement } from 'react';
import { RoundLoader } from '../../../../components/round/RoundLoader';
import { SetupScreen } from '../../../../components/round/SetupScreen';

export default function SetupRoute(): ReactElement {
  return <RoundLoader>{(round) => <SetupScreen round={round} />}</RoundLoader>;
}
