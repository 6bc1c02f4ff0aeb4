import type { LiveSnapshot } from '@backmarker/core';
import type { ReactElement } from 'react';
import { formatTime } from '../../lib/dates';
import { useLiveFeed } from '../../lib/hooks/useLiveFeed';
import type { FeedTarget } from '../../lib/live/feed';
import { EmptyState, LoadingState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';

interface FeedViewProps {
  target: FeedTarget;
  emptyState: ReactElement;
  renderSnapshot: (snapshot: LiveSnapshot) => ReactElement;
}

/** Watches `target`, and renders its loading, offline and refused states. */
export function FeedView({ target, emptyState, renderSnapshot }: FeedViewProps): ReactElement {
  const { feed, status } = useLiveFeed(target);
  const isOffline = status.type === 'offline';

  if (status.type === 'refused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Watch Live is unavailable"
        message={status.message}
      />
    );
  }
  if (!feed && isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Offline"
        message="Live scores will appear here by themselves once the connection is back."
      />
    );
  }
  if (!feed) return <LoadingState />;
  return (
    <>
      {isOffline && (
        <Notice
          icon="cloud-offline-outline"
          message={`Offline — last updated ${formatTime(feed.lastContactAt)}`}
        />
      )}
      {feed.snapshots.length > 0 ? feed.snapshots.map(renderSnapshot) : emptyState}
    </>
  );
}
