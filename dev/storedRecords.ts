import type { Course, Player, Round } from '@backmarker/core';
import { openRecordStorage } from '../mobile/lib/storage/records';
import { openRoundRepository } from '../mobile/lib/stores/roundRepository';
import { openSettings, type GroupSettings } from '../mobile/lib/stores/settings';
import { createMemoryStorage } from './memoryStorage';

export interface StoredData {
  players?: readonly Player[];
  courses?: readonly Course[];
  /** Oldest first. */
  rounds?: readonly Round[];
  settings?: GroupSettings;
}

/** The storage entries of a device that holds `data`, written by the app's own storage code. */
export async function createStorageEntries(data: StoredData): Promise<Map<string, string>> {
  const entries = new Map<string, string>();
  const records = await openRecordStorage(createMemoryStorage(entries));
  const repository = await openRoundRepository(records);
  for (const player of data.players ?? []) records.writeRecord('player', player.id, player);
  for (const course of data.courses ?? []) records.writeRecord('course', course.id, course);
  for (const round of data.rounds ?? []) repository.saveRecord({ round, drafts: {} });
  if (data.settings) (await openSettings(records, data.settings.deviceId)).setState(data.settings);
  // The first write lands at once. `status` is notified when the queue has drained.
  if (entries.size > 0) await new Promise((resolve) => records.status.subscribe(resolve));
  return entries;
}
