import { getAllowances, getHoleStrokes } from '../scoring/strokes';
import { getPlayerTeam, getTeamValues, mapFourBall } from '../scoring/teams';
import type { FourBall, PlayerIndex, RoundInput, Team } from '../scoring/types';
import { formatCount, formatHandicap, formatHoleList } from './numbers';

const DEFAULT_LABEL_LENGTH = 14;
const SCORECARD_LABEL_LENGTH = 7;

function getPrefix(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

function truncateEnd(text: string, maxLength: number): string {
  return Array.from(text).length <= maxLength ? text : `${getPrefix(text, maxLength - 1)}…`;
}

function truncateMiddle(text: string, maxLength: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  const endLength = Math.floor((maxLength - 1) / 2);
  return [...characters.slice(0, endLength), '…', ...characters.slice(-endLength)].join('');
}

function buildLabel(name: string, suffix: string, maxLength: number): string {
  const [firstName = name] = name.split(/\s+/);
  if (suffix === '') return truncateEnd(firstName, maxLength);
  return `${getPrefix(firstName, maxLength - Array.from(suffix).length - 1)} ${suffix}`;
}

function getSurname(name: string): string {
  return name.split(/\s+/).slice(1).at(-1) ?? '';
}

function isUniqueLabel(label: string, labels: FourBall<string>): boolean {
  const foldText = (text: string): string => text.normalize().toLowerCase();
  return labels.filter((other) => foldText(other) === foldText(label)).length === 1;
}

/**
 * Four distinct labels of at most `maxLength` code points. A label is the first name. Equal ones
 * try in turn: the surname's initial, the surname, the whole name, and the player's position.
 */
export function getPlayerLabels(
  players: FourBall<{ readonly name: string }>,
  maxLength: number = DEFAULT_LABEL_LENGTH,
): FourBall<string> {
  let labels = mapFourBall(players, ({ name }) => buildLabel(name, '', maxLength));
  const relabelDuplicates = (getLabel: (name: string, position: number) => string): void => {
    labels = mapFourBall(players, ({ name }, index) =>
      isUniqueLabel(labels[index], labels) ? labels[index] : getLabel(name, index + 1),
    );
  };
  relabelDuplicates((name) => buildLabel(name, getPrefix(getSurname(name), 1), maxLength));
  relabelDuplicates((name) => truncateEnd(getSurname(name) || name, maxLength));
  relabelDuplicates((name) => truncateMiddle(name, maxLength));
  // Repeats because a position can collide with a typed name, such as "Tom 2".
  while (labels.some((label) => !isUniqueLabel(label, labels))) {
    relabelDuplicates((name, position) => buildLabel(name, String(position), maxLength));
  }
  return labels;
}

/** Labels that fit the narrow first column of a scorecard. */
export function getScorecardLabels(players: FourBall<{ readonly name: string }>): FourBall<string> {
  return getPlayerLabels(players, SCORECARD_LABEL_LENGTH);
}

/** "Ann & Bob" for each team. */
export function getTeamLabels(players: FourBall<{ readonly name: string }>): Record<Team, string> {
  const labels = getPlayerLabels(players);
  return { A: getTeamValues(labels, 'A').join(' & '), B: getTeamValues(labels, 'B').join(' & ') };
}

/** "Team A · handicap 10 · 5 strokes". */
export function describePlayer(players: RoundInput['players'], playerIndex: PlayerIndex): string {
  const handicap = formatHandicap(players[playerIndex].courseHandicap);
  const strokes = formatCount(getAllowances(players)[playerIndex], 'stroke');
  return `Team ${getPlayerTeam(playerIndex)} · handicap ${handicap} · ${strokes}`;
}

/** Where `allowance` falls: "2 strokes on hole 6", "1 stroke on holes 1–5, 7–18". */
export function describeStrokeHoles(allowance: number, course: RoundInput['course']): string[] {
  const strokes = course.holes.map(({ strokeIndex }) => getHoleStrokes(allowance, strokeIndex));
  const strokeCounts = [...new Set(strokes)].filter((count) => count > 0).sort((a, b) => b - a);
  return strokeCounts.map((strokeCount) => {
    const holes = strokes.flatMap((count, index) => (count === strokeCount ? [index + 1] : []));
    return `${formatCount(strokeCount, 'stroke')} on ${formatHoleList(holes)}`;
  });
}

/** Who receives `strokes` on one hole: "Bob gets a stroke. Dee gets 2 strokes." */
export function describeHoleStrokes(labels: FourBall<string>, strokes: FourBall<number>): string {
  const sentences = mapFourBall(strokes, (count, playerIndex) => {
    if (count === 0) return [];
    return [`${labels[playerIndex]} gets ${count === 1 ? 'a stroke' : `${count} strokes`}.`];
  }).flat();
  return sentences.length > 0 ? sentences.join(' ') : 'Nobody gets a stroke.';
}
