import { formatHandicap } from '@backmarker/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { ListItem } from '../../components/ui/ListItem';
import { Screen } from '../../components/ui/Screen';
import { useApp } from '../../lib/hooks/useApp';

export default function PlayersRoute(): ReactElement {
  const players = useStore(useApp().players.store);
  return (
    <Screen
      header={<Header title="Players" />}
      actions={
        <Button
          label="Add a player"
          variant="primary"
          onPress={() => router.navigate('/players/new')}
        />
      }
    >
      {players.length === 0 && (
        <EmptyState
          icon="people-outline"
          title="Add your playing partners"
          message="A round takes four players, each with a course handicap. Add yourself too."
        />
      )}
      {players.map(({ id, name, courseHandicap }) => (
        <ListItem
          key={id}
          title={name}
          description={`Handicap ${formatHandicap(courseHandicap)}`}
          onPress={() => router.navigate(`/players/${id}`)}
        />
      ))}
    </Screen>
  );
}
