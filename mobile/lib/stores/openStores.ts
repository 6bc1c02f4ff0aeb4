import { courseSchema, playerSchema, type Course, type Player } from '@backmarker/core';
import { v4 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand/vanilla';
import { openFeedCache, type FeedCache } from '../live/feedCache';
import { createPublisher } from '../live/publisher';
import { openRefusals, type Refusals } from '../live/refusals';
import { openUploadQueue, type UploadQueue } from '../live/uploadQueue';
import type { AppServices } from '../services';
import { openCollection, type Collection } from '../storage/collection';
import { openRecordStorage, type StorageStatus } from '../storage/records';
import { openSingleton } from '../storage/singleton';
import { openRoundRepository } from './roundRepository';
import { createRounds, type RoundListener, type Rounds } from './rounds';
import { openSettings, type GroupSettings } from './settings';
import { INITIAL_WIZARD_STATE, wizardSchema, type WizardState } from './wizard';

export interface Stores {
  readonly storageStatus: StoreApi<StorageStatus>;
  readonly players: Collection<Player>;
  readonly courses: Collection<Course>;
  readonly rounds: Rounds;
  readonly wizard: StoreApi<WizardState>;
  readonly settings: StoreApi<GroupSettings>;
  readonly uploads: UploadQueue;
  readonly refusals: Refusals;
  readonly feeds: FeedCache;
  readonly createId: () => string;
  /** Starts the background work of live sharing. Returns a function that stops it. */
  readonly startLiveSync: () => () => void;
}

/** The stores exist only once their data has loaded, so nothing can be written before that. */
export async function openStores(services: AppServices): Promise<Stores> {
  const createId = (): string => createUuid({ random: services.getRandomBytes(16) });
  const records = await openRecordStorage(services.storage);
  const refusals = await openRefusals(records);
  const [players, courses, repository, wizard, settings, uploads, feeds] = await Promise.all([
    openCollection(records, 'player', playerSchema),
    openCollection(records, 'course', courseSchema),
    openRoundRepository(records),
    openSingleton(records, 'wizard', wizardSchema, INITIAL_WIZARD_STATE),
    openSettings(records, createId()),
    openUploadQueue(records, services.live, refusals.reportRefusal),
    openFeedCache(records),
  ]);
  const publisher = createPublisher(uploads, settings, repository.store);

  const roundListener: RoundListener = {
    onRoundChanged: publisher.publishRound,
    onRoundDeleted: (roundId) => {
      uploads.enqueueDeletion(roundId);
      // Watch Live may have cached the round's names.
      feeds.clearFeeds();
    },
  };

  function startLiveSync(): () => void {
    feeds.pruneFeeds();
    publisher.resumePublishing();
    const unsubscribeFromConnectivity = services.subscribeToConnectivity(
      publisher.resumePublishing,
    );
    const unsubscribeFromSettings = settings.subscribe((current, previous) => {
      refusals.clearRefusal();
      publisher.applySettings();
      if (current.groupCode !== previous.groupCode) feeds.clearFeeds();
    });
    return () => {
      unsubscribeFromConnectivity();
      unsubscribeFromSettings();
    };
  }

  return {
    storageStatus: records.status,
    players,
    courses,
    rounds: createRounds(repository, roundListener, createId),
    wizard,
    settings,
    uploads,
    refusals,
    feeds,
    createId,
    startLiveSync,
  };
}
