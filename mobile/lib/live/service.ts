import type { LiveEvent, LiveSnapshot } from '@backmarker/core';

export interface LiveCredentials {
  readonly groupCode: string;
  readonly deviceId: string;
}

export type SnapshotReference = Pick<
  LiveSnapshot,
  'roundId' | 'groupCode' | 'ownerDeviceId' | 'updatedAt'
>;

export interface SocketListener {
  onOpen: () => void;
  onEvent: (event: LiveEvent) => void;
  onClose: () => void;
}

/** Each request rejects with `LiveRefusalError` when it must not be retried. */
export interface LiveService {
  putSnapshot: (snapshot: LiveSnapshot) => Promise<void>;
  /** Also cancels the referenced upload, should it still be on the way to the server. */
  deleteSnapshot: (reference: SnapshotReference) => Promise<void>;
  /** Resolves to `null` when the round is unknown. */
  getSnapshot: (credentials: LiveCredentials, roundId: string) => Promise<LiveSnapshot | null>;
  listSnapshots: (credentials: LiveCredentials) => Promise<LiveSnapshot[]>;
  /** Opens one socket. The returned function closes it, after which `listener` is not called. */
  subscribeToGroup: (groupCode: string, listener: SocketListener) => () => void;
  getWatchUrl: (groupCode: string, roundId: string) => string;
}

/** `message` is a sentence for the user. */
export class LiveRefusalError extends Error {}

/** The server asked for a pause of `retryAfterMs` before the next attempt. */
export class LiveThrottledError extends Error {
  constructor(readonly retryAfterMs: number) {
    super(`live server asked for a retry after ${retryAfterMs} ms`);
  }
}

export function getAppWatchUrl(groupCode: string, roundId: string): string {
  return `backmarker://watch/${groupCode}/${roundId}`;
}
