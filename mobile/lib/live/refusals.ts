import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { RecordStorage } from '../storage/records';
import { openSingleton } from '../storage/singleton';

const refusalSchema = z.object({ message: z.string().nullable(), isShown: z.boolean() });

type RefusalState = z.output<typeof refusalSchema>;

const NO_REFUSAL: RefusalState = { message: null, isShown: false };

/** The live service's last refusal. Settings shows it once, however often it recurs. */
export interface Refusals {
  readonly store: StoreApi<RefusalState>;
  reportRefusal: (message: string) => void;
  /** Returns the message if it has not been shown yet, and marks it as shown. */
  takeRefusal: () => string | null;
  clearRefusal: () => void;
}

export async function openRefusals(records: RecordStorage): Promise<Refusals> {
  const store = await openSingleton(records, 'refusal', refusalSchema, NO_REFUSAL);
  return {
    store,
    reportRefusal: (message) => {
      if (message !== store.getState().message) store.setState({ message, isShown: false });
    },
    takeRefusal: () => {
      const { message, isShown } = store.getState();
      if (message === null || isShown) return null;
      store.setState({ isShown: true });
      return message;
    },
    clearRefusal: () => store.setState(NO_REFUSAL, true),
  };
}
