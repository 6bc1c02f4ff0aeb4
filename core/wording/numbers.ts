/** "+10", "−10" or "0". Unlike a hyphen, U+2212 allows no line break before the digits. */
export function formatSigned(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

export function formatToPar(toPar: number): string {
  return toPar === 0 ? 'par' : formatSigned(toPar);
}

/** A negative `courseHandicap` is written the golfer's way: −2 is "+2". */
export function formatHandicap(courseHandicap: number): string {
  return courseHandicap < 0 ? `+${-courseHandicap}` : String(courseHandicap);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatRange(first: number, last: number): string {
  return first === last ? String(first) : `${first}–${last}`;
}

export function formatHoleRange(startHole: number, endHole: number): string {
  return `${startHole === endHole ? 'hole' : 'holes'} ${formatRange(startHole, endHole)}`;
}

/** "hole 4" or "holes 1–3, 7". `holes` is in ascending order. */
export function formatHoleList(holes: readonly number[]): string {
  const runs: { first: number; last: number }[] = [];
  for (const hole of holes) {
    const run = runs.at(-1);
    if (run?.last === hole - 1) run.last = hole;
    else runs.push({ first: hole, last: hole });
  }
  const list = runs.map(({ first, last }) => formatRange(first, last)).join(', ');
  return `${holes.length === 1 ? 'hole' : 'holes'} ${list}`;
}
