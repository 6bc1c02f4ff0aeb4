import { onTestFinished, vi } from 'vitest';

/** Freezes the clock, and the heartbeats and sweeps of servers started later. Timeouts stay real. */
export function useFakeClock() {
  vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
}

/** Moves the frozen clock without running any heartbeat or sweep. */
export function advanceClock(durationMs: number) {
  vi.setSystemTime(Date.now() + durationMs);
}

/** Retries `assertion` until it passes. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>) {
  return vi.waitFor(assertion, { timeout: 30_000, interval: 5 });
}
