import { Router } from 'express';
import type { LiveStore } from '../store/liveStore';

export function createHealthRouter(store: LiveStore): Router {
  return Router().get('/', async (_request, response) => {
    await store.checkHealth();
    response.json({ status: 'ok' });
  });
}
