import type { LiveEvent } from '@backmarker/core';
import type { WebSocket } from 'ws';
import type { RoundChange } from '../store/liveStore';

/** About 50 of the largest snapshots. A viewer that far behind catches up faster by refetching. */
const MAX_BUFFERED_BYTES = 256 * 1024;
const HEARTBEAT_MESSAGE = JSON.stringify({ type: 'heartbeat' } satisfies LiveEvent);

function listEvents({ roundId, snapshot }: RoundChange): LiveEvent[] {
  const events: LiveEvent[] = [];
  if (snapshot) events.push({ type: 'snapshot', snapshot });
  if (snapshot?.status !== 'inProgress') events.push({ type: 'ended', roundId });
  return events;
}

function sendMessage(socket: WebSocket, message: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(message);
}

/** This instance's open sockets. Each receives every event of its group, or is closed. */
export class ViewerHub {
  readonly #socketsByGroup = new Map<string, Set<WebSocket>>();
  readonly #socketsAwaitingPong = new WeakSet<WebSocket>();

  addSocket(groupCode: string, socket: WebSocket): void {
    const sockets = this.#socketsByGroup.get(groupCode) ?? new Set();
    sockets.add(socket);
    this.#socketsByGroup.set(groupCode, sockets);
    socket.on('pong', () => this.#socketsAwaitingPong.delete(socket));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.#socketsByGroup.delete(groupCode);
    });
  }

  broadcastChange(change: RoundChange): void {
    const sockets = this.#socketsByGroup.get(change.groupCode);
    if (!sockets) return;
    for (const event of listEvents(change)) {
      const message = JSON.stringify(event);
      for (const socket of sockets) sendMessage(socket, message);
    }
  }

  /**
   * Drops the sockets that did not answer the previous ping. The others also get a `heartbeat`
   * event, because the WebSocket API of browsers and React Native does not expose pings.
   */
  sendHeartbeats(): void {
    for (const socket of this.#listSockets()) {
      if (this.#socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        this.#socketsAwaitingPong.add(socket);
        socket.ping();
        sendMessage(socket, HEARTBEAT_MESSAGE);
      }
    }
  }

  closeSockets(closeCode: number): void {
    for (const socket of this.#listSockets()) socket.close(closeCode);
  }

  terminateSockets(): void {
    for (const socket of this.#listSockets()) socket.terminate();
  }

  #listSockets(): WebSocket[] {
    return [...this.#socketsByGroup.values()].flatMap((sockets) => [...sockets]);
  }
}
