import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { HEARTBEAT_INTERVAL_MS } from '@backmarker/core';
import { expect, test, vi } from 'vitest';
import { createMemoryStore } from '../../dev/memoryStore';
import { createLargestSnapshot, createNextSnapshot } from './support/snapshots';
import { startTestServer } from './support/testServer';
import { useFakeClock } from './support/time';

const ABNORMAL_CLOSURE = 1006;
const MESSAGE_TOO_BIG = 1009;

test('a responsive socket receives a heartbeat at every interval', async () => {
  useFakeClock();
  const api = await startTestServer();
  const { socket, events } = await api.openViewer();
  for (let index = 0; index < 3; index++) {
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await once(socket, 'message');
    // After this round trip the server has read the pong that preceded it.
    socket.ping();
    await once(socket, 'pong');
  }
  expect(events).toEqual(Array(3).fill({ type: 'heartbeat' }));
});

test('a socket that does not answer a ping is dropped', async () => {
  useFakeClock();
  const api = await startTestServer();
  const viewer = await api.openViewer('ABCDEF', { autoPong: false });
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  await once(viewer.socket, 'ping');
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  expect(await viewer.closeCode).toBe(ABNORMAL_CLOSURE);
});

test('a socket that stops reading is dropped while the rest of its group is served', async () => {
  // About 20 MB, which is more than the kernel's socket buffers hold.
  const uploadCount = 4000;
  useFakeClock();
  const store = createMemoryStore();
  const api = await startTestServer({ store });
  let snapshot = createLargestSnapshot();
  const slowViewer = await api.openViewer(snapshot.groupCode);
  const fastViewer = await api.openViewer(snapshot.groupCode);

  slowViewer.socket.pause();
  for (let index = 0; index < uploadCount; index++) {
    snapshot = createNextSnapshot(snapshot);
    await Promise.all([once(fastViewer.socket, 'message'), store.put(snapshot, 'owner')]);
  }
  slowViewer.socket.resume();

  expect(await slowViewer.closeCode).toBe(ABNORMAL_CLOSURE);
  expect(fastViewer.events).toHaveLength(uploadCount);
});

test('a socket that sends a large message is closed', async () => {
  const api = await startTestServer();
  const viewer = await api.openViewer();
  viewer.socket.send('x'.repeat(2000));
  expect(await viewer.closeCode).toBe(MESSAGE_TOO_BIG);
});

test('a handshake without Sec-WebSocket-Key is refused with a JSON 400', async () => {
  const api = await startTestServer();
  const socket = connect(api.port, '127.0.0.1');
  socket.write('GET /ws?group=ABCDEF HTTP/1.1\r\nHost: localhost\r\n');
  socket.write('Connection: Upgrade\r\nUpgrade: websocket\r\n\r\n');
  expect(await text(socket)).toMatch(/^HTTP\/1.1 400 .*\{"error":".*Sec-WebSocket-Key.*"\}$/s);
});
