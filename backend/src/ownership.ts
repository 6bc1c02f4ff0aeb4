import { hash } from 'node:crypto';

/** A device ID is a random UUID, so its hash needs no salt or key stretching. */
export function hashDeviceId(deviceId: string): string {
  return hash('sha256', `owner:${deviceId}`);
}

/** The version 8 UUID that readers see in place of `deviceId`. It differs from group to group. */
export function deriveDeviceAlias(deviceId: string, groupCode: string): string {
  const digest = hash('sha256', `alias:${groupCode}:${deviceId}`);
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}
