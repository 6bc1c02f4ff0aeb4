import type { IncomingMessage } from 'node:http';
import { LRUCache } from 'lru-cache';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from '../httpError';
import { getClientAddress, type ProxyTrust } from './clientAddress';

/** 100 phones that poll a list and a round every 5 seconds send 2,400; the rest is headroom. */
export const MAX_REQUESTS_PER_MINUTE = 6000;
export const MAX_SOCKETS_PER_ADDRESS = 1000;
const MAX_GROUP_CODES_PER_WINDOW = 100;
const GROUP_CODE_WINDOW_MS = 10 * 60 * 1000;
const MAX_TRACKED_ADDRESSES = 50_000;
const SOCKET_RETRY_DELAY_MS = 30_000;

function createLimitError(message: string, retryDelayMs: number): HttpError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryDelayMs / 1000));
  return new HttpError(429, message, { 'Retry-After': String(retryAfterSeconds) });
}

/** Limits per client address, shared by REST calls and sockets. Over a limit, a method throws 429. */
export class RateLimiter {
  readonly #trustProxy: ProxyTrust | undefined;
  readonly #requests = new RateLimiterMemory({ points: MAX_REQUESTS_PER_MINUTE, duration: 60 });
  readonly #socketCounts = new Map<string, number>();
  /** For each address, the time at which each group code that it used leaves the window. */
  readonly #groupCodeExpiries = new LRUCache<string, Map<string, number>>({
    max: MAX_TRACKED_ADDRESSES,
    ttl: GROUP_CODE_WINDOW_MS,
    ttlAutopurge: true,
  });

  constructor(trustProxy?: ProxyTrust) {
    this.#trustProxy = trustProxy;
  }

  async countRequest(request: IncomingMessage): Promise<void> {
    const address = getClientAddress(request, this.#trustProxy);
    try {
      await this.#requests.consume(address);
    } catch (rejection) {
      const { msBeforeNext } = rejection as RateLimiterRes;
      throw createLimitError('This address has sent too many requests.', msBeforeNext);
    }
  }

  /** Codes already in use keep working at the limit, so one client cannot block others on its address. */
  countGroupCode(request: IncomingMessage, groupCode: string): void {
    const address = getClientAddress(request, this.#trustProxy);
    const expiries = this.#groupCodeExpiries.get(address) ?? new Map<string, number>();
    const now = Date.now();
    for (const [code, expiresAt] of expiries) {
      if (expiresAt <= now) expiries.delete(code);
    }
    if (!expiries.has(groupCode) && expiries.size >= MAX_GROUP_CODES_PER_WINDOW) {
      const retryDelayMs = Math.min(...expiries.values()) - now;
      throw createLimitError('This address has tried too many group codes.', retryDelayMs);
    }
    expiries.set(groupCode, now + GROUP_CODE_WINDOW_MS);
    this.#groupCodeExpiries.set(address, expiries);
  }

  /** Counts the connection of `request` until it closes. */
  countSocket(request: IncomingMessage): void {
    const address = getClientAddress(request, this.#trustProxy);
    request.socket.once('close', () => this.#addToSocketCount(address, -1));
    if (this.#addToSocketCount(address, 1) > MAX_SOCKETS_PER_ADDRESS) {
      throw createLimitError('This address has too many open sockets.', SOCKET_RETRY_DELAY_MS);
    }
  }

  #addToSocketCount(address: string, delta: number): number {
    const socketCount = (this.#socketCounts.get(address) ?? 0) + delta;
    if (socketCount === 0) this.#socketCounts.delete(address);
    else this.#socketCounts.set(address, socketCount);
    return socketCount;
  }
}
