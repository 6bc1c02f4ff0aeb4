import { displayNameSchema, groupCodeSchema } from '@backmarker/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { RecordStorage } from '../storage/records';
import { openSingleton } from '../storage/singleton';

export const membershipSchema = z.object({
  displayName: displayNameSchema,
  groupCode: groupCodeSchema,
});

const settingsSchema = z.object({
  deviceId: z.guid(),
  /** Empty until a group is first joined. */
  displayName: z.string(),
  groupCode: groupCodeSchema.nullable(),
  liveSharing: z.boolean(),
});

export type GroupSettings = Readonly<z.output<typeof settingsSchema>>;

export function openSettings(
  records: RecordStorage,
  newDeviceId: string,
): Promise<StoreApi<GroupSettings>> {
  return openSingleton<GroupSettings>(records, 'settings', settingsSchema, {
    deviceId: newDeviceId,
    displayName: '',
    groupCode: null,
    liveSharing: false,
  });
}

/** The group that this device's rounds are uploaded to; `null` when nothing may be uploaded. */
export function selectSharedGroupCode({ groupCode, liveSharing }: GroupSettings): string | null {
  return liveSharing ? groupCode : null;
}
