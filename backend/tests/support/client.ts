import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { liveEventSchema, type LiveEvent, type LiveSnapshot } from '@backmarker/core';
import { expect, onTestFinished } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';
import { createSnapshot, GROUP_CODE } from './snapshots';
import { waitUntil } from './time';

type HeaderValues = Record<string, string>;

interface RequestOptions {
  method?: string;
  headers?: HeaderValues;
  body?: string;
}

/** Matches `snapshot` as readers receive it, with an alias in place of the device ID. */
export function matchPublished(snapshot: LiveSnapshot) {
  return { ...snapshot, ownerDeviceId: expect.not.stringContaining(snapshot.ownerDeviceId) };
}

export function matchSnapshotEvent(snapshot: LiveSnapshot) {
  return { type: 'snapshot', snapshot: matchPublished(snapshot) };
}

export function matchEndedEvent({ roundId }: LiveSnapshot) {
  return { type: 'ended', roundId };
}

export function getRoundPath({ groupCode, roundId }: LiveSnapshot) {
  return `/live/${groupCode}/${roundId}`;
}

function getOwnerHeaders({ groupCode, ownerDeviceId }: LiveSnapshot) {
  return { 'X-Group-Code': groupCode, 'X-Device-Id': ownerDeviceId };
}

/** A REST and WebSocket client of the server on `port` that always sends `defaultHeaders`. */
export function createClient(port: number, defaultHeaders: HeaderValues = {}) {
  async function sendRequest(path: string, options: RequestOptions = {}) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      ...options,
      headers: { ...defaultHeaders, ...options.headers },
      redirect: 'manual',
    });
    const headers = Object.fromEntries(response.headers);
    const isJson = headers['content-type']?.startsWith('application/json');
    return {
      status: response.status,
      headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  function putRound(snapshot: LiveSnapshot, { headers, body }: RequestOptions = {}) {
    return sendRequest(getRoundPath(snapshot), {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json', ...getOwnerHeaders(snapshot), ...headers },
      body: body ?? JSON.stringify(snapshot),
    });
  }

  function deleteRound(snapshot: LiveSnapshot, headers: HeaderValues = {}) {
    return sendRequest(getRoundPath(snapshot), {
      method: 'DELETE',
      headers: { ...getOwnerHeaders(snapshot), ...headers },
    });
  }

  function createSocket(path: string, options: ClientOptions = {}) {
    return new WebSocket(`ws://127.0.0.1:${port}${path}`, { headers: defaultHeaders, ...options });
  }

  async function openViewer(groupCode = GROUP_CODE, options: ClientOptions = {}) {
    const socket = createSocket(`/ws?group=${groupCode}`, options);
    onTestFinished(() => socket.terminate());
    const events: LiveEvent[] = [];
    socket.on('message', (data) => events.push(liveEventSchema.parse(JSON.parse(String(data)))));
    const closeCode = new Promise((resolve) => socket.on('close', resolve));
    await once(socket, 'open');

    /** All events caused so far: they are ordered, so they precede those of a sentinel upload. */
    async function collectEvents() {
      const sentinel = createSnapshot({ groupCode, status: 'finished' });
      await putRound(sentinel);
      await waitUntil(() => expect(events).toContainEqual(matchEndedEvent(sentinel)));
      return events.filter(({ type }) => type !== 'heartbeat').slice(0, -2);
    }

    return { socket, events, closeCode, collectEvents };
  }

  /** Attempts a handshake and returns its HTTP response, with status 101 if it is accepted. */
  async function sendHandshake(path = `/ws?group=${GROUP_CODE}`) {
    const socket = createSocket(path);
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      socket.on('unexpected-response', (_request, refusal) => resolve(refusal));
      socket.on('upgrade', resolve);
      socket.on('open', () => socket.close());
      socket.on('error', reject);
    });
    const { statusCode: status, headers } = response;
    return { status, headers, body: status === 101 ? undefined : await json(response) };
  }

  return {
    sendRequest,
    putRound,
    getRound: (snapshot: LiveSnapshot) => sendRequest(getRoundPath(snapshot)),
    listRounds: (groupCode = GROUP_CODE) => sendRequest(`/live/${groupCode}`),
    deleteRound,
    openViewer,
    sendHandshake,
  };
}
