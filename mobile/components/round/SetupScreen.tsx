import {
  describeCoursePar,
  describePlayer,
  describeTerms,
  mapFourBall,
  type Round,
} from '@backmarker/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { ListItem } from '../ui/ListItem';
import { Screen } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { CorrectionNotices } from './CorrectionNotices';

export function SetupScreen({ round }: { round: Round }): ReactElement {
  return (
    <Screen
      header={<Header title="Correct the set-up" subtitle="For this round only" />}
      actions={
        <Button
          label="Done"
          variant="primary"
          onPress={() => router.dismissTo(`/round/${round.id}`)}
        />
      }
    >
      <CorrectionNotices round={round} />
      <SectionLabel title="Players" />
      {mapFourBall(round.players, ({ id, name }, playerIndex) => (
        <ListItem
          key={id}
          title={name}
          description={describePlayer(round.players, playerIndex)}
          onPress={() => router.navigate(`/round/${round.id}/setup/player/${id}`)}
        />
      ))}
      <SectionLabel title="Game" />
      <ListItem
        title="Stake and press trigger"
        description={describeTerms(round)}
        onPress={() => router.navigate(`/round/${round.id}/setup/stakes`)}
      />
      <ListItem
        title="Par and stroke index"
        description={`${round.course.name} · ${describeCoursePar(round.course.holes)}`}
        onPress={() => router.navigate(`/round/${round.id}/setup/course`)}
      />
    </Screen>
  );
}
