import {
  liveEventSchema,
  liveSnapshotSchema,
  type LiveEvent,
  type LiveSnapshot,
} from '@backmarker/core';
import axios, { HttpStatusCode, type AxiosResponse, type Method } from 'axios';
import { z } from 'zod';
import {
  LiveRefusalError,
  LiveThrottledError,
  type LiveCredentials,
  type LiveService,
  type SnapshotReference,
  type SocketListener,
} from './service';

const REQUEST_TIMEOUT_MS = 10_000;
const THROTTLED_STATUSES: number[] = [
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];
const NOT_FOUND_STATUS: number = HttpStatusCode.NotFound;

interface RequestConfig {
  method?: Method;
  /** Relative to the group's path. */
  url?: string;
  headers?: Record<string, string>;
  data?: LiveSnapshot;
}

const errorBodySchema = z.object({ error: z.string() });

/** Throws unless the status is `expectedStatus`: a Wi-Fi login page answers anything with 200. */
function assertStatus({ status, headers, data }: AxiosResponse, expectedStatus: number): void {
  if (status === expectedStatus) return;
  if (THROTTLED_STATUSES.includes(status)) {
    throw new LiveThrottledError((Number(headers['retry-after']) || 0) * 1000);
  }
  if (status >= 400 && status < 500) {
    const cause = errorBodySchema.safeParse(data).data?.error;
    throw new LiveRefusalError(cause ?? `The server answered with error ${status}.`);
  }
  throw new Error(`expected status ${expectedStatus}, got ${status}`);
}

function parseEvent(message: unknown): LiveEvent | null {
  try {
    return liveEventSchema.parse(JSON.parse(String(message)));
  } catch {
    // A later server version may send event types that this version does not know.
    return null;
  }
}

function openSocket(url: string, listener: SocketListener): () => void {
  const socket = new WebSocket(url);
  socket.onopen = listener.onOpen;
  socket.onclose = listener.onClose;
  socket.onmessage = ({ data }) => {
    const event = parseEvent(data);
    if (event) listener.onEvent(event);
  };
  return () => {
    socket.onopen = null;
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
}

/** With an empty `serverUrl` every request is refused, and scoring is unaffected. */
export function createLiveClient(serverUrl: string): LiveService {
  const baseUrl = serverUrl.trim().replace(/\/+$/, '');

  async function sendRequest(
    { groupCode, deviceId }: LiveCredentials,
    { headers, ...config }: RequestConfig = {},
  ): Promise<AxiosResponse<unknown>> {
    if (!baseUrl) throw new LiveRefusalError('This copy of Backmarker has no server address.');
    return axios({
      baseURL: `${baseUrl}/live/${groupCode}`,
      headers: { 'X-Device-Id': deviceId, 'X-Group-Code': groupCode, ...headers },
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
      ...config,
    });
  }

  async function sendWrite(
    { groupCode, ownerDeviceId, roundId }: SnapshotReference,
    config: RequestConfig,
  ): Promise<void> {
    const credentials = { groupCode, deviceId: ownerDeviceId };
    const response = await sendRequest(credentials, { url: roundId, ...config });
    assertStatus(response, HttpStatusCode.NoContent);
  }

  return {
    putSnapshot: (snapshot) => sendWrite(snapshot, { method: 'PUT', data: snapshot }),
    deleteSnapshot: (reference) =>
      sendWrite(reference, { method: 'DELETE', headers: { 'X-Updated-At': reference.updatedAt } }),
    getSnapshot: async (credentials, roundId) => {
      const response = await sendRequest(credentials, { url: roundId });
      if (response.status === NOT_FOUND_STATUS) return null;
      assertStatus(response, HttpStatusCode.Ok);
      return liveSnapshotSchema.parse(response.data);
    },
    listSnapshots: async (credentials) => {
      const response = await sendRequest(credentials);
      assertStatus(response, HttpStatusCode.Ok);
      return z.array(liveSnapshotSchema).parse(response.data);
    },
    subscribeToGroup: (groupCode, listener) => {
      if (!baseUrl) return () => undefined;
      return openSocket(`${baseUrl.replace(/^http/, 'ws')}/ws?group=${groupCode}`, listener);
    },
    getWatchUrl: (groupCode, roundId) => `${baseUrl}/watch/${groupCode}/${roundId}`,
  };
}
