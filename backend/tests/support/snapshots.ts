import { randomUUID } from 'node:crypto';
import type { LiveSnapshot } from '@backmarker/core';

export const GROUP_CODE = 'FAIRWAY7';

export function createSnapshot(overrides: Partial<LiveSnapshot> = {}): LiveSnapshot {
  return {
    roundId: randomUUID(),
    groupCode: GROUP_CODE,
    ownerDeviceId: randomUUID(),
    ownerName: 'Marguerite',
    courseName: 'Kestrel Heath',
    teams: { A: ['Marguerite', 'Bartholomew'], B: ['Chidinma', 'Dafydd'] },
    currentHole: 2,
    holes: [{ hole: 1, winner: 'A' }],
    bets: [{ competition: 'match', kind: 'main', startHole: 1, holesUpA: 1, result: 'open' }],
    status: 'inProgress',
    updatedAt: '2026-06-01T10:00:00.000Z',
    ...overrides,
  };
}

/** The same round, one millisecond later. */
export function createNextSnapshot(previous: LiveSnapshot, overrides: Partial<LiveSnapshot> = {}) {
  const updatedAt = new Date(Date.parse(previous.updatedAt) + 1).toISOString();
  return { ...previous, updatedAt, ...overrides };
}

/** Every field at its longest in UTF-8. */
export function createLargestSnapshot() {
  const name = '🏌'.repeat(30);
  return createSnapshot({
    groupCode: 'ABCDEFGHJKLM',
    ownerName: name,
    courseName: name + name,
    teams: { A: [name, name], B: [name, name] },
    currentHole: 18,
    holes: Array.from({ length: 18 }, () => ({ hole: 18, winner: 'halved' })),
    bets: Array.from({ length: 37 }, () => ({
      competition: 'secondHalf',
      kind: 'finalPress',
      startHole: 18,
      holesUpA: -18,
      result: 'halved',
    })),
    updatedAt: '2026-06-01T10:00:00.000000000+00:00',
  });
}
