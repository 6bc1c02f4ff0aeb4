import type { ReactElement } from 'react';
import { RoundLoader } from '../../../components/round/RoundLoader';
import { ScorecardScreen } from '../../../components/scorecard/ScorecardScreen';

export default function ScorecardRoute(): ReactElement {
  return <RoundLoader>{(round) => <ScorecardScreen round={round} />}</RoundLoader>;
}
