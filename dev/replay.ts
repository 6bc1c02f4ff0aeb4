// Scores one round per line of standard input, and prints one result per line.
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { parseWorkedRound, replayRound } from './workedRound';

let lineNumber = 0;
for await (const rawLine of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  lineNumber += 1;
  // `trim` also removes a byte order mark.
  const line = rawLine.trim();
  if (line === '') continue;
  try {
    console.log(JSON.stringify(replayRound(parseWorkedRound(line))));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    console.error(`line ${lineNumber}: ${cause}`);
    process.exitCode = 1;
  }
}
