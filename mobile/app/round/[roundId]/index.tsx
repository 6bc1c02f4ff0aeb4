import { scoreRound, type Round } from '@backmarker/core';
import type { ReactElement } from 'react';
import { HoleEntryScreen } from '../../../components/hole/HoleEntryScreen';
import { PressOfferScreen } from '../../../components/press/PressOfferScreen';
import { RoundLoader } from '../../../components/round/RoundLoader';
import { SummaryScreen } from '../../../components/summary/SummaryScreen';

/** The round's own state selects the screen, so a restart or a correction cannot skip the offer. */
function renderRound(round: Round): ReactElement {
  const score = scoreRound(round);
  if (round.status !== 'inProgress') return <SummaryScreen round={round} score={score} />;
  if (score.pressOffer)
    return <PressOfferScreen round={round} score={score} team={score.pressOffer} />;
  return <HoleEntryScreen round={round} score={score} />;
}

export default function RoundRoute(): ReactElement {
  return <RoundLoader>{renderRound}</RoundLoader>;
}
