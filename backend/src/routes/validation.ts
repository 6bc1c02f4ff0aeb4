import {
  groupCodeSchema,
  liveIdSchema,
  liveSnapshotSchema,
  type LiveSnapshot,
} from '@backmarker/core';
import type { Request } from 'express';
import type { z } from 'zod';
import { HttpError } from '../httpError';
import type { RoundKey } from '../store/liveStore';

const optionalTimestampSchema = liveSnapshotSchema.shape.updatedAt.optional();
const optionalGroupCodeSchema = groupCodeSchema.optional();
const optionalIdSchema = liveIdSchema.optional();

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  const reason = message.replace(/\.$/, '');
  return path.length === 0 ? reason : `${path.join('.')}: ${reason}`;
}

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, label: string): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  if (input === undefined) throw new HttpError(400, `The ${label} is missing.`);
  const [firstIssue = ''] = result.error.issues.map(describeIssue);
  throw new HttpError(400, `The ${label} is malformed (${firstIssue}).`);
}

function parseHeader<Output>(schema: z.ZodType<Output>, request: Request, name: string): Output {
  return parseInput(schema, request.get(name), `${name} header`);
}

function assertEqual(first: string, second: string, labels: string): void {
  if (first !== second) throw new HttpError(400, `The ${labels} disagree.`);
}

export function parseGroupCode(input: unknown): string {
  return parseInput(groupCodeSchema, input, 'group code');
}

/** The path's group code. The identifying headers are optional here, but checked when present. */
export function parseGroupRequest(request: Request): string {
  const groupCode = parseGroupCode(request.params.groupCode);
  const headerCode = parseHeader(optionalGroupCodeSchema, request, 'X-Group-Code');
  if (headerCode) assertEqual(groupCode, headerCode, 'path and the X-Group-Code header');
  parseHeader(optionalIdSchema, request, 'X-Device-Id');
  return groupCode;
}

export function parseRoundKey(request: Request): RoundKey {
  return {
    groupCode: parseGroupRequest(request),
    roundId: parseInput(liveIdSchema, request.params.roundId, 'round ID'),
  };
}

export function parseDeviceId(request: Request): string {
  return parseHeader(liveIdSchema, request, 'X-Device-Id');
}

export function parseUpload(request: Request): LiveSnapshot {
  const { groupCode, roundId } = parseRoundKey(request);
  const deviceId = parseDeviceId(request);
  const snapshot = parseInput(liveSnapshotSchema, request.body, 'JSON body');
  assertEqual(groupCode, snapshot.groupCode, 'path and the body’s groupCode');
  assertEqual(roundId, snapshot.roundId, 'path and the body’s roundId');
  assertEqual(deviceId, snapshot.ownerDeviceId, 'X-Device-Id header and the body’s ownerDeviceId');
  return snapshot;
}

/** The X-Updated-At header of a DELETE in epoch milliseconds, or 0 without one. */
export function parseUpdatedAtMs(request: Request): number {
  const updatedAt = parseHeader(optionalTimestampSchema, request, 'X-Updated-At');
  return updatedAt === undefined ? 0 : Date.parse(updatedAt);
}
