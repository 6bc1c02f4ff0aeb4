import { expect, test } from 'vitest';
import { createSampleRound, SAMPLE_COURSE } from '../../../dev/sampleData';
import { createScorecardFile } from '../../lib/sharing/scorecardFile';

function getFileName(courseName: string) {
  const startedAt = new Date(2027, 0, 2, 23, 30).toISOString();
  return createScorecardFile(
    createSampleRound('', { course: { ...SAMPLE_COURSE, name: courseName }, startedAt }),
  ).name;
}

test.each([
  ['Heath Links', 'Heath-Links-2027-01-02.html'],
  ['../x', 'x-2027-01-02.html'],
  ['<b>&"\'', 'b-2027-01-02.html'],
  ['C:\\50% #1?', 'C-50-1-2027-01-02.html'],
  ['松山 ⛳', '松山-⛳-2027-01-02.html'],
  ['...', '2027-01-02.html'],
])('the course %j and the local date give the file name %j', (courseName, expectedName) => {
  expect(getFileName(courseName)).toBe(expectedName);
});

test('the longest course name gives a file name within 255 bytes', () => {
  expect(Buffer.byteLength(getFileName('😀'.repeat(60)))).toBeLessThanOrEqual(255);
});

test('a flagged final press says why', () => {
  const round = createSampleRound('H'.repeat(18), { finalPress: { team: 'B', count: 2 } });
  expect(createScorecardFile(round).content).toContain('Team B no longer trails after 17 holes');
});
