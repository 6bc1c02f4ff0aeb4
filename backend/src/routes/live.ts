import { Router } from 'express';
import { HttpError } from '../httpError';
import { readJsonBody } from '../middleware/jsonBody';
import type { RateLimiter } from '../middleware/rateLimiter';
import { deriveDeviceAlias, hashDeviceId } from '../ownership';
import type { LiveStore, WriteOutcome } from '../store/liveStore';
import {
  parseDeviceId,
  parseGroupCode,
  parseGroupRequest,
  parseRoundKey,
  parseUpdatedAtMs,
  parseUpload,
} from './validation';

function assertAccepted(outcome: WriteOutcome): void {
  if (outcome === 'forbidden') throw new HttpError(403, 'This round belongs to another device.');
}

export function createLiveRouter(store: LiveStore, rateLimiter: RateLimiter): Router {
  const router = Router();

  // Runs before every route below, so a limited client's body is never parsed.
  router.param('groupCode', async (request, _response, next, groupCode: string) => {
    await rateLimiter.countRequest(request);
    rateLimiter.countGroupCode(request, parseGroupCode(groupCode));
    next();
  });

  router.put('/:groupCode/:roundId', readJsonBody, async (request, response) => {
    const upload = parseUpload(request);
    const deviceId = upload.ownerDeviceId;
    const snapshot = { ...upload, ownerDeviceId: deriveDeviceAlias(deviceId, upload.groupCode) };
    assertAccepted(await store.put(snapshot, hashDeviceId(deviceId)));
    response.status(204).end();
  });

  router.get('/:groupCode', async (request, response) => {
    response.json(await store.list(parseGroupRequest(request)));
  });

  router.get('/:groupCode/:roundId', async (request, response) => {
    const snapshot = await store.get(parseRoundKey(request));
    if (!snapshot) throw new HttpError(404, 'Round not found or ended.');
    response.json(snapshot);
  });

  router.delete('/:groupCode/:roundId', async (request, response) => {
    const key = parseRoundKey(request);
    const ownerHash = hashDeviceId(parseDeviceId(request));
    assertAccepted(await store.delete(key, ownerHash, parseUpdatedAtMs(request)));
    response.status(204).end();
  });

  return router;
}
