import { createContext, use } from 'react';
import type { AppServices } from '../services';
import type { Stores } from '../stores/openStores';

export interface App extends Stores {
  readonly services: AppServices;
}

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp was called outside AppProviders');
  return app;
}
