import { buildLiveSnapshot, type Round } from '@backmarker/core';
import { createSampleId, createSampleRound } from '../../../../dev/sampleData';

/** A snapshot after `holeCount` holes. More holes give a later `updatedAt`. */
export function createSnapshot(holeCount: number, overrides: Partial<Round> = {}) {
  return buildLiveSnapshot(createSampleRound('H'.repeat(holeCount), overrides), {
    groupCode: 'SUNDAY',
    ownerDeviceId: createSampleId(200),
    ownerName: 'Ann',
    updatedAt: new Date(Date.UTC(2027, 0, 2, 10, holeCount)).toISOString(),
  });
}
