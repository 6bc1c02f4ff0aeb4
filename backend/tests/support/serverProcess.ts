import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

const ROOT_DIRECTORY = resolve(import.meta.dirname, '../../..');

export function buildServer() {
  execSync('npm run build --workspace backend', { cwd: ROOT_DIRECTORY, stdio: 'pipe' });
}

/** Runs Node with `nodeArguments` in the repository's root, by default on a free port. */
export function spawnServer(nodeArguments: string[], settings: Record<string, string>) {
  // An empty value hides the one in the developer's own environment or `.env`.
  const defaults = { PORT: '0', DATABASE_URL: '', TRUST_PROXY: '', WEB_DIRECTORY: '' };
  const env = { ...process.env, ...defaults, ...settings };
  const child = spawn(process.execPath, nodeArguments, { cwd: ROOT_DIRECTORY, env });

  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exit = once(child, 'close').then(() => ({ exitCode: child.exitCode, ...output }));

  async function waitForPort() {
    for (;;) {
      const port = /listening on http:\/\/localhost:(\d+)\n/.exec(output.stdout)?.[1];
      if (port) return Number(port);
      const event = await Promise.race([once(child.stdout, 'data'), exit]);
      if ('exitCode' in event) throw new Error(`The server exited: ${output.stderr}`);
    }
  }

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exit;
  }

  return { pid: Number(child.pid), exit, waitForPort, sendSignal };
}
