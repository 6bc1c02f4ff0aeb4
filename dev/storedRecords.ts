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
  // The write queue drains in microtasks, which all run before the next timer.
  await new Promise((resolve) => setTimeout(resolve, 0));
  return entries;
}
