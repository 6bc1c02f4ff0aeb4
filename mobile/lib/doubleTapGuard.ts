import { createStore } from 'zustand/vanilla';

const DOUBLE_TAP_INTERVAL_MS = 450;

/**
 * Shared by all controls, because the second tap of a double tap can land on another screen: Next
 * on hole 17 is replaced by the press offer's Accept. `lockId` identifies the active lock, if any.
 */
export const doubleTapGuard = createStore<{ lockId: symbol | null }>(() => ({ lockId: null }));

let unlockTimer: ReturnType<typeof setTimeout> | undefined;

export function lockControls(): void {
  clearTimeout(unlockTimer);
  unlockTimer = setTimeout(unlockControls, DOUBLE_TAP_INTERVAL_MS);
  doubleTapGuard.setState({ lockId: Symbol() });
}

export function unlockControls(): void {
  doubleTapGuard.setState({ lockId: null });
}
