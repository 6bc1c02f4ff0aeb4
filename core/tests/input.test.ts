import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SAMPLE_COURSE } from '../../dev/sampleData';
import {
  courseFormSchema,
  courseNameSchema,
  createCourseFormInput,
  createPlayerFormInput,
  findNextHoleToFill,
  groupCodeSchema,
  playerFormSchema,
  playerNameSchema,
  setPlusHandicap,
  stakesFormSchema,
} from '../index';

const getMessage = (result) => result.error?.issues[0].message;

describe('a course handicap', () => {
  const parseHandicap = (text: string, isPlus = false) =>
    playerFormSchema.safeParse({ name: 'Ann', courseHandicap: { text, isPlus } });

  test.each([
    ['12', 12],
    [' 12 ', 12],
    ['012', 12],
    ['１２', 12],
    ['\u00A054', 54],
    ['0', 0],
    ['+0', 0],
    ['-0', 0],
    ['+2', -2],
    ['+ 2', -2],
    ['-2', -2],
    ['−2', -2],
    ['–10', -10],
  ])('%j is saved as %i', (text, expected) => {
    expect(parseHandicap(text).data?.courseHandicap).toBe(expected);
  });

  test.each(['2', '+2', '-2'])('%j with the plus switch on is saved as −2', (text) => {
    expect(parseHandicap(text, true).data?.courseHandicap).toBe(-2);
  });

  test.each([
    ['', 'Enter the course handicap.'],
    ['  ', 'Enter the course handicap.'],
    ['12.4', 'whole number'],
    ['12,4', 'whole number'],
    ['1e1', 'whole number'],
    ['1 2', 'whole number'],
    ['+', 'whole number'],
    ['1²', 'whole number'],
    ['55', 'to 54'],
    ['+11', 'plus 10'],
  ])('%j is refused with %j', (text, expectedMessage) => {
    expect(getMessage(parseHandicap(text))).toContain(expectedMessage);
  });

  test('turning the plus switch off removes a typed sign', () => {
    expect(setPlusHandicap({ text: ' +2', isPlus: false }, false)).toEqual({
      text: '2',
      isPlus: false,
    });
  });

  test.each([-10, 0, 54])('%i survives opening and saving the form', (courseHandicap) => {
    const player = { name: 'Ann', courseHandicap };
    expect(playerFormSchema.parse(createPlayerFormInput(player))).toEqual(player);
  });
});

describe('a stake', () => {
  const parseStake = (stake: string) => stakesFormSchema.safeParse({ stake, pressTrigger: 2 });

  test.each([
    ['1', 1],
    [' 25 ', 25],
    ['1000', 1000],
  ])('%j is saved as %i', (text, expected) => {
    expect(parseStake(text).data?.stake).toBe(expected);
  });

  test.each([
    ['', 'Enter the stake per match'],
    ['2.5', 'whole number'],
    ['1,000', 'digits only'],
    ['£5', 'digits only'],
    ['0', 'from 1 to 1000'],
    ['-5', 'from 1 to 1000'],
    ['1001', 'from 1 to 1000'],
  ])('%j is refused with %j', (text, expectedMessage) => {
    expect(getMessage(parseStake(text))).toContain(expectedMessage);
  });
});

describe('a name', () => {
  test.each([
    ['  Ann ', 'Ann'],
    ['Ann\r\nLee', 'Ann Lee'],
    ['\u202AAnn\u202C', 'Ann'],
    ['Ann\uD83C', 'Ann\uFFFD'],
    ['松山 ⛳', '松山 ⛳'],
    ['🏌️‍♀️', '🏌️‍♀️'],
    ['<b>&"\'', '<b>&"\''],
  ])('%j is saved as %j', (text, expected) => {
    expect(playerNameSchema.parse(text)).toBe(expected);
  });

  test.each(['', '   ', '\u200B'])('%j is refused as blank', (text) => {
    expect(getMessage(playerNameSchema.safeParse(text))).toBe('Enter the player’s name.');
  });

  test.each([
    [30, playerNameSchema],
    [60, courseNameSchema],
  ])('is limited to %i code points', (maxLength, schema) => {
    expect(schema.safeParse('😀'.repeat(maxLength)).success).toBe(true);
    expect(getMessage(schema.safeParse('a'.repeat(maxLength + 1)))).toContain(
      `${maxLength} characters`,
    );
  });

  test('that was accepted once is read back unchanged', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 30 }), (text) => {
        const name = playerNameSchema.safeParse(text).data;
        fc.pre(name !== undefined);
        expect(playerNameSchema.parse(name)).toBe(name);
      }),
    );
  });
});

describe('a group code', () => {
  test('ignores letter case and surrounding spaces', () => {
    expect(groupCodeSchema.parse(' sunday4 ')).toBe('SUNDAY4');
  });

  test.each([
    ['ABCDE', '6 to 12'],
    ['ABCDEFGHIJKLM', '6 to 12'],
    ['SUN DAY', 'letters'],
    ['straße', 'letters'],
  ])('%j is refused with %j', (text, expectedMessage) => {
    expect(getMessage(groupCodeSchema.safeParse(text))).toContain(expectedMessage);
  });
});

describe('the course form', () => {
  const replaceStrokeIndexes = (byHole: Record<number, number | null>) =>
    SAMPLE_COURSE.holes.map((hole, index) =>
      index + 1 in byHole ? { ...hole, strokeIndex: byHole[index + 1] } : hole,
    );

  test('starts with par 4 and a blank stroke index on 18 holes', () => {
    expect(createCourseFormInput().holes).toEqual(Array(18).fill({ par: 4, strokeIndex: null }));
  });

  test.each([
    [{ 4: 5 }, 'Stroke index 5 is repeated on holes 1, 4.'],
    [{ 2: null, 3: null, 4: null, 18: null }, 'Stroke index is missing on holes 2–4, 18.'],
  ])('refuses %j with %j', (changes, expectedMessage) => {
    expect(
      getMessage(
        courseFormSchema.safeParse({ name: 'Heath', holes: replaceStrokeIndexes(changes) }),
      ),
    ).toBe(expectedMessage);
  });

  test.each([
    ['moves to the next blank hole', { 2: null, 9: null, 12: null }, 9],
    ['wraps round to an earlier blank hole', { 2: null }, 2],
    ['stays on a repeat while holes are blank', { 4: 5, 9: null }, 4],
    ['moves to the other half of a swap', { 4: 5 }, 1],
    ['stays when the card is complete', {}, 4],
  ])('after hole 4 the selection %s', (_name, changes, expectedHole) => {
    expect(findNextHoleToFill(replaceStrokeIndexes(changes), 4)).toBe(expectedHole);
  });
});
