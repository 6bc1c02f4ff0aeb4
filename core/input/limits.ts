/** An inclusive range of integers. */
export interface IntegerRange {
  readonly min: number;
  readonly max: number;
}

export const LIMITS = {
  courseHandicap: { min: -10, max: 54 },
  par: { min: 3, max: 6 },
  strokeIndex: { min: 1, max: 18 },
  gross: { min: 1, max: 15 },
  stake: { min: 1, max: 1000 },
  pressTrigger: { min: 1, max: 3 },
  finalPressCount: { min: 0, max: 3 },
  groupCodeLength: { min: 6, max: 12 },
} as const satisfies Record<string, IntegerRange>;

export function listIntegers({ min, max }: IntegerRange): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

export function isInRange(value: number, { min, max }: IntegerRange): boolean {
  return value >= min && value <= max;
}
