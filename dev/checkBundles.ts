// Exports the production bundles, and fails if one holds a module from dev/ or from the tests.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';

const PLATFORMS = ['ios', 'android', 'web'];
/** Source paths in a map start at the repository's root. */
const FORBIDDEN_SOURCE = /^\/(dev|e2e|bench|\w+\/tests)\//;
const REQUIRED_SOURCE = '/core/scoring/scoreRound.ts';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) =>
        sourceMapSchema.parse(JSON.parse(readFileSync(join(bundleDirectory, name), 'utf8')))
          .sources,
    );
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'backmarker-bundles-'));
try {
  const exportArguments = [
    'expo',
    'export',
    '--platform',
    'all',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64')
    exportArguments.push('--no-bytecode');
  execFileSync('npx', exportArguments, { cwd: 'mobile', stdio: 'inherit' });
  for (const platform of PLATFORMS) {
    const sources = listSources(join(outputDirectory, '_expo/static/js', platform));
    if (!sources.includes(REQUIRED_SOURCE))
      throw new Error(`the ${platform} source map lacks ${REQUIRED_SOURCE}`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (forbiddenSources.length > 0)
      throw new Error(`the ${platform} bundle holds ${forbiddenSources.join(', ')}`);
    console.log(`${platform}: ${sources.length} modules, none from dev/ or the tests`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
