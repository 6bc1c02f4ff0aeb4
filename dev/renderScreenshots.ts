// Renders the README's picture from the production web build and the sample data.
import { chromium } from '@playwright/test';
import { Device } from '../e2e/support/device';
import { ORDINARY_SCENARIO, visitEveryScreen } from '../e2e/support/screens';
import { startAppServer } from '../e2e/support/server';
import { getChromiumOptions, PHONE_CONTEXT_OPTIONS } from './chromium';

const SCREENS_BY_SCHEME = { dark: ['hole', 'press-offer', 'summary'], light: ['scorecard'] };

const server = await startAppServer();
const browser = await chromium.launch(getChromiumOptions());
const images: string[] = [];
for (const colorScheme of ['dark', 'light'] as const) {
  const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, colorScheme });
  await visitEveryScreen(new Device(page, server.url), ORDINARY_SCENARIO, async (screenName) => {
    if (!SCREENS_BY_SCHEME[colorScheme].includes(screenName)) return;
    const png = await page.screenshot();
    images.push(`<img src="data:image/png;base64,${png.toString('base64')}">`);
  });
}

const montage = await browser.newPage();
await montage.setContent(`
  <style>
    main { display: inline-flex; gap: 16px }
    img { border: 1px solid gray; border-radius: 20px }
  </style>
  <main>${images.join('')}</main>`);
await montage.locator('main').screenshot({ path: 'docs/screens.png', omitBackground: true });
await browser.close();
await server.close();
