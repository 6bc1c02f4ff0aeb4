import { createStore } from 'zustand/vanilla';

const DOUBLE_TAP_INTERVAL_MS = 450;

/**
 * Shared by all buttons, because the second tap of a double tap can land on another screen: Next on
 * hole 17 is replaced by the press offer's Accept, and that by Next on hole 18.
 */
export const doubleTapGuard = createStore(() => ({ isLocked: false }));

let unlockTimer: ReturnType<typeof setTimeout> | undefined;

export function lockButtons(): void {
  clearTimeout(unlockTimer);
  unlockTimer = setTimeout(unlockButtons, DOUBLE_TAP_INTERVAL_MS);
  doubleTapGuard.setState({ isLocked: true });
}

export function unlockButtons(): void {
  doubleTapGuard.setState({ isLocked: false });
}
