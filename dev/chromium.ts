import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 780 },
  isMobile: true,
  hasTouch: true,
  colorScheme: 'dark',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

/** Launch options for the system's Chromium: `CHROMIUM_PATH`, or else the first one on `PATH`. */
export function getChromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-quic', '--disable-sync'] };
}
