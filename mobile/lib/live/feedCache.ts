import { liveSnapshotSchema, type LiveSnapshot } from '@backmarker/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { getTimestamp } from '../dates';
import type { RecordStorage } from '../storage/records';
import { openSingleton } from '../storage/singleton';
import type { FeedTarget } from './feed';
import { isPastRetention } from './retention';

const feedSchema = z.object({
  groupCode: z.string(),
  roundId: z.string().optional(),
  snapshots: z.array(liveSnapshotSchema).readonly(),
  lastContactAt: z.iso.datetime(),
});

const feedsSchema = z.object({ feeds: z.array(feedSchema) });

export type Feed = z.output<typeof feedSchema>;
export type FeedsState = Readonly<z.output<typeof feedsSchema>>;

/** The last-known data of each watched feed, most recent contact first. */
export interface FeedCache {
  readonly store: StoreApi<FeedsState>;
  /** Records a successful contact with the server. */
  saveFeed: (target: FeedTarget, snapshots: readonly LiveSnapshot[]) => void;
  /** Drops the feeds whose rounds the server has erased by now. */
  pruneFeeds: () => void;
  clearFeeds: () => void;
}

/** The freshest cached data for `target`. A single round may come from its group's list. */
export function findFeed({ feeds }: FeedsState, { groupCode, roundId }: FeedTarget): Feed | null {
  for (const feed of feeds.filter((candidate) => candidate.groupCode === groupCode)) {
    if (feed.roundId === roundId) return feed;
    const snapshot = feed.snapshots.find((candidate) => candidate.roundId === roundId);
    if (snapshot) return { ...feed, roundId, snapshots: [snapshot] };
  }
  return null;
}

export async function openFeedCache(records: RecordStorage): Promise<FeedCache> {
  const store = await openSingleton<FeedsState>(records, 'feeds', feedsSchema, { feeds: [] });
  return {
    store,
    saveFeed: ({ groupCode, roundId }, snapshots) => {
      const otherFeeds = store
        .getState()
        .feeds.filter((feed) => feed.groupCode !== groupCode || feed.roundId !== roundId);
      const feed = { groupCode, roundId, snapshots, lastContactAt: getTimestamp() };
      store.setState({ feeds: [feed, ...otherFeeds] });
    },
    pruneFeeds: () => {
      const { feeds } = store.getState();
      const recentFeeds = feeds.filter((feed) => !isPastRetention(feed.lastContactAt));
      if (recentFeeds.length < feeds.length) store.setState({ feeds: recentFeeds });
    },
    clearFeeds: () => store.setState({ feeds: [] }),
  };
}
