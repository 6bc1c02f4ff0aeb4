import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const lines = readFileSync('core/tests/fixtures/rounds.jsonl', 'utf8').trim().split('\n');
const expectedOutput = lines.map((line) => `${JSON.stringify(JSON.parse(line).expect)}\n`).join('');

function runReplay(input: string) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/replay.ts'], {
    input,
    encoding: 'utf8',
  });
}

test.each([
  ['a clean file', lines.join('\n')],
  ['a byte order mark, CRLF and blank lines', `\uFEFF${lines.join('\r\n\r\n')}\r\n`],
])('prints one result per round, given %s', (_name, input) => {
  expect(runReplay(input)).toMatchObject({ status: 0, stdout: expectedOutput });
});

test('names the line and the field of an invalid round', () => {
  const { status, stderr } = runReplay(
    `${lines[0]}\n${lines[0].replace('"stake":10', '"stake":0')}`,
  );
  expect(stderr).toMatch(/^line 2: .*stake/s);
  expect(status).toBe(1);
});
