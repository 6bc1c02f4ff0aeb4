import type { KeyValueStorage } from '../../mobile/lib/services';
import {
  createSampleId,
  createSampleRound,
  DEMO_SETTINGS,
  SAMPLE_COURSE,
  SAMPLE_PLAYERS,
} from '../sampleData';
import { createStorageEntries, type StoredData } from '../storedRecords';

const KEY_PREFIX = 'demo/';

const DEMO_DATA: StoredData = {
  players: SAMPLE_PLAYERS,
  courses: [SAMPLE_COURSE],
  rounds: [
    createSampleRound('AHBHHAHHHBAAHBHHHA', {
      id: createSampleId(101),
      mode: 'halvesMatch',
      finalPress: { team: 'B', count: 2 },
    }),
    createSampleRound('BHAHHAHHHBAAHBH', { id: createSampleId(102), mode: 'halvesMatch' }),
  ],
  settings: DEMO_SETTINGS,
};

/** Seeds sample data on first use. The key prefix keeps it apart from `npm run dev`'s data. */
export function createDemoStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    getAllKeys: async () => {
      const demoKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      if (demoKeys.length > 0) return demoKeys.map((key) => key.slice(KEY_PREFIX.length));
      const entries = await createStorageEntries(DEMO_DATA);
      for (const [key, value] of entries) await storage.setItem(KEY_PREFIX + key, value);
      return [...entries.keys()];
    },
    getItem: (key) => storage.getItem(KEY_PREFIX + key),
    setItem: (key, value) => storage.setItem(KEY_PREFIX + key, value),
    removeItem: (key) => storage.removeItem(KEY_PREFIX + key),
  };
}
