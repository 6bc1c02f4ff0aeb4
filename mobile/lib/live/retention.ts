import { LIVE_RETENTION_MS } from '@backmarker/core';
import dayjs from 'dayjs';

/** Whether the server has erased a snapshot that it received at `timestamp`. */
export function isPastRetention(timestamp: string): boolean {
  return dayjs().diff(timestamp) > LIVE_RETENTION_MS;
}
