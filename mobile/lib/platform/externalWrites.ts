import type { AppServices } from '../services';

/** On a phone, no other process writes to the app's storage. */
export const subscribeToExternalWrites: AppServices['subscribeToExternalWrites'] = () => () =>
  undefined;
