import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { NewRoundButton } from '../../components/play/NewRoundButton';
import { ResumeCard } from '../../components/play/ResumeCard';
import { ShortcutCard } from '../../components/play/ShortcutCard';
import { UnreadableRecordNotices } from '../../components/play/UnreadableRecordNotices';
import { WelcomeCard } from '../../components/play/WelcomeCard';
import { TabHeader } from '../../components/ui/Header';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useApp } from '../../lib/hooks/useApp';
import { selectActiveRound } from '../../lib/stores/rounds';

export default function PlayRoute(): ReactElement {
  const { rounds, players, courses } = useApp();
  // Deferred, because this screen stays mounted under hole entry and must not delay its taps.
  const activeRound = useDeferredValue(useStore(rounds.store, selectActiveRound));
  const hasRounds = useStore(rounds.store, ({ roundIds }) => roundIds.length > 0);
  const playerCount = useStore(players.store).length;
  const courseCount = useStore(courses.store).length;

  return (
    <Screen
      header={<TabHeader title="Backmarker" subtitle="Best-ball match play, presses and all" />}
      isInTabs
    >
      <UnreadableRecordNotices />
      {activeRound && <ResumeCard round={activeRound} />}
      {!hasRounds && <WelcomeCard />}
      <NewRoundButton activeRound={activeRound} />
      <SectionLabel title="Saved" />
      <Row>
        <ShortcutCard
          icon="people-outline"
          title="Players"
          savedCount={playerCount}
          onPress={() => router.navigate('/players')}
        />
        <ShortcutCard
          icon="flag-outline"
          title="Courses"
          savedCount={courseCount}
          onPress={() => router.navigate('/courses')}
        />
      </Row>
    </Screen>
  );
}
