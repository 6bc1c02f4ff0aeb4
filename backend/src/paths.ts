import { resolve } from 'node:path';

// This file and the bundle, dist/index.js, are both one level below backend/.
const BACKEND_DIRECTORY = resolve(import.meta.dirname, '..');

export const MIGRATIONS_DIRECTORY = resolve(BACKEND_DIRECTORY, 'migrations');
export const DEFAULT_WEB_DIRECTORY = resolve(BACKEND_DIRECTORY, '../mobile/dist');
export const ENV_FILE = resolve(BACKEND_DIRECTORY, '../.env');
