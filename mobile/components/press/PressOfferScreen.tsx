import {
  describeHoleStrokes,
  findMatchBet,
  formatCount,
  getCourseHole,
  getFourBallStrokes,
  getPlayerLabels,
  getTeamLabels,
  HOLE_COUNT,
  LIMITS,
  PRESS_OFFER_HOLE,
  simulateFinalPress,
  type Round,
  type RoundScore,
  type Team,
} from '@backmarker/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../lib/hooks/useApp';
import { CorrectionNotices } from '../round/CorrectionNotices';
import { RoundMenu } from '../round/RoundMenu';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Header } from '../ui/Header';
import { NumberPicker } from '../ui/NumberPicker';
import { Screen } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { SimulationTable } from './SimulationTable';

interface PressOfferScreenProps {
  round: Round;
  score: RoundScore;
  /** The trailing team. */
  team: Team;
}

function describeLastHole(round: Round, { allowances }: RoundScore): string {
  const { par, strokeIndex } = getCourseHole(round.course, HOLE_COUNT);
  const strokes = getFourBallStrokes(allowances, strokeIndex);
  const receivers = describeHoleStrokes(getPlayerLabels(round.players), strokes);
  return `Hole ${HOLE_COUNT}: par ${par}, stroke index ${strokeIndex}. ${receivers}`;
}

export function PressOfferScreen({ round, score, team }: PressOfferScreenProps): ReactElement {
  const { rounds } = useApp();
  const [count, setCount] = useState(1);
  const teamLabels = getTeamLabels(round.players);
  const holesDown = Math.abs(findMatchBet(score.bets)?.holesUpA ?? 0);

  return (
    <Screen
      header={
        <Header
          title="Press offer"
          subtitle={`Before hole ${HOLE_COUNT}`}
          action={<RoundMenu round={round} />}
        />
      }
      actions={
        <>
          <Button label="Decline" onPress={() => rounds.answerPressOffer(round.id, 0)} />
          <Button
            label="Accept"
            variant="primary"
            isDisabled={count === 0}
            onPress={() => rounds.answerPressOffer(round.id, count)}
          />
        </>
      }
    >
      <CorrectionNotices round={round} />
      <AppText variant="title">
        <AppText variant="title" color={`team${team}`}>
          {teamLabels[team]}
        </AppText>
        {` are ${holesDown}\u00A0down`}
      </AppText>
      <AppText color="muted">
        Team {team} may add extra matches on hole {HOLE_COUNT} only, at {round.stake} each.
      </AppText>
      <SectionLabel title="Extra matches" />
      <NumberPicker
        label="Extra matches"
        range={LIMITS.finalPressCount}
        value={count}
        getOptionLabel={(option) => formatCount(option, 'extra match', 'extra matches')}
        isLarge
        onChange={setCount}
      />
      <SectionLabel title="Whole round, per player" />
      <SimulationTable outcomes={simulateFinalPress(round, { team, count })} />
      <AppText variant="caption" color="muted">
        {`A is ${teamLabels.A}. B is ${teamLabels.B}.\n${describeLastHole(round, score)}`}
      </AppText>
      <ButtonRow>
        <Button
          label="Previous"
          onPress={() => router.navigate(`/round/${round.id}/hole/${PRESS_OFFER_HOLE}`)}
        />
        <Button label="Scorecard" onPress={() => router.navigate(`/round/${round.id}/scorecard`)} />
      </ButtonRow>
    </Screen>
  );
}
