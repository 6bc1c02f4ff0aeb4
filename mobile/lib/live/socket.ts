import { HEARTBEAT_INTERVAL_MS } from '@backmarker/core';
import { getBackoffMs } from './backoff';
import type { LiveService, SocketListener } from './service';

/** Android's WebSocket has no read timeout, so only a missed heartbeat reveals a dead connection. */
const HEARTBEAT_TIMEOUT_MS = 1.5 * HEARTBEAT_INTERVAL_MS;

/**
 * Keeps a socket to `groupCode` open, reconnecting with backoff, until the returned function is
 * called. `listener.onClose` is called only for a socket that had opened.
 */
export function openReconnectingSocket(
  live: LiveService,
  groupCode: string,
  listener: SocketListener,
): () => void {
  let closeSocket: () => void;
  let isOpen = false;
  let failureCount = 0;
  // The heartbeat timeout while a socket exists, and the reconnection delay while none does.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function handleDrop(): void {
    closeSocket();
    restartTimer(connectSocket, getBackoffMs(failureCount));
    failureCount += 1;
    if (isOpen) listener.onClose();
    isOpen = false;
  }

  function connectSocket(): void {
    restartTimer(handleDrop, HEARTBEAT_TIMEOUT_MS);
    closeSocket = live.subscribeToGroup(groupCode, {
      onOpen: () => {
        isOpen = true;
        listener.onOpen();
      },
      onEvent: (event) => {
        failureCount = 0;
        restartTimer(handleDrop, HEARTBEAT_TIMEOUT_MS);
        listener.onEvent(event);
      },
      onClose: handleDrop,
    });
  }

  connectSocket();
  return () => {
    clearTimeout(timer);
    closeSocket();
  };
}
