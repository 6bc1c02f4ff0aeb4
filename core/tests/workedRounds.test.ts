import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { parseWorkedRound, replayRound } from '../../dev/workedRound';

const lines = readFileSync(new URL('fixtures/rounds.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n');

test.each(lines.map((line) => [JSON.parse(line).name, line]))('%s', (_name, line) => {
  expect(replayRound(parseWorkedRound(line))).toStrictEqual(JSON.parse(line).expect);
});
