// Renders every app icon from mobile/assets/logo.svg.
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { NIGHT_PALETTE } from '../mobile/lib/palette';
import { getChromiumOptions } from './chromium';

const ASSET_DIRECTORY = 'mobile/assets';

/** `logoScale` keeps the logo inside the area that each platform's mask leaves visible. */
const ICONS = [
  { name: 'icon', size: 1024, logoScale: 0.68, background: NIGHT_PALETTE.background },
  { name: 'adaptive-icon', size: 1024, logoScale: 0.48, background: 'transparent' },
  { name: 'splash', size: 1024, logoScale: 0.85, background: 'transparent' },
  { name: 'favicon', size: 96, logoScale: 0.86, background: NIGHT_PALETTE.background },
];

const logo = await readFile(`${ASSET_DIRECTORY}/logo.svg`, 'utf8');
const browser = await chromium.launch(getChromiumOptions());
for (const { name, size, logoScale, background } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
      svg { width: ${size * logoScale}px; height: ${size * logoScale}px }
    </style>
    ${logo}`);
  await page.screenshot({ path: `${ASSET_DIRECTORY}/${name}.png`, omitBackground: true });
}
await browser.close();
