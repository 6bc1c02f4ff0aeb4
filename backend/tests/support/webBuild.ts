import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';

export const INDEX_HTML = '<!doctype html><title>Backmarker</title>';
export const SCRIPT_PATH = '/_expo/static/js/web/entry-0a1b2c.js';
export const FONT_PATH = '/assets/__node_modules/@expo-google-fonts/inter/Inter.0a1b2c.ttf';
export const IMAGE_PATH = '/assets/node_modules/expo-router/assets/back.0a1b2c@2x.png';
/** Long enough to pass the compression threshold. */
export const FILE_CONTENT = 'content '.repeat(500);

/** Writes a directory laid out like an Expo web export, which is removed after the current test. */
export function createWebBuild() {
  // The leading dot checks that a checkout inside a hidden directory is still served.
  const directory = mkdtempSync(join(tmpdir(), '.backmarker-web-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, 'index.html'), INDEX_HTML);
  for (const path of [SCRIPT_PATH, FONT_PATH, IMAGE_PATH, '/favicon.ico']) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), FILE_CONTENT);
  }
  return directory;
}
