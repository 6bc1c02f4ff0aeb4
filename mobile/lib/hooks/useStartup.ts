import { useEffect, useState } from 'react';
import type { AppServices } from '../services';
import { openStores } from '../stores/openStores';
import type { App } from './useApp';

/** Excludes the records that start-up itself writes, or two instances would reopen each other. */
const USER_DATA_KEY = /(^|\/)(round|player|course|settings)\//;

export type Startup =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly app: App }
  | {
      readonly status: 'failed';
      readonly retryStartup: () => void;
      /** Present when only some records failed to load, so that the app can open without them. */
      readonly ignoreFailure?: () => void;
    };

async function runStartup(
  services: AppServices,
  setStartup: (startup: Startup) => void,
): Promise<void> {
  const retryStartup = (): void => void runStartup(services, setStartup);
  try {
    const stores = await openStores(services);
    const openApp = (): void => setStartup({ status: 'ready', app: { ...stores, services } });
    const { unreadableRecords } = stores.storageStatus.getState();
    if (unreadableRecords.some(({ reason }) => reason === 'readFailed')) {
      setStartup({ status: 'failed', retryStartup, ignoreFailure: openApp });
    } else {
      openApp();
    }
  } catch (error) {
    console.error('openStores failed', error);
    setStartup({ status: 'failed', retryStartup });
  }
}

export function useStartup(services: AppServices): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  useEffect(() => {
    void runStartup(services, setStartup);
    // Otherwise this instance's next write would replace the newer record with a stale one.
    return services.subscribeToExternalWrites((key) => {
      if (USER_DATA_KEY.test(key)) void runStartup(services, setStartup);
    });
  }, [services]);
  useEffect(
    () => (startup.status === 'ready' ? startup.app.startLiveSync() : undefined),
    [startup],
  );
  return startup;
}
