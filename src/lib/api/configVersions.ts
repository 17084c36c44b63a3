import {z} from 'zod';
import type {Unsubscribe} from '../services/system';

const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

const announcementSchema = z.object({version: z.int().positive()});

/** Keeps a receive-only WebSocket to `socketUrl` open until unsubscribed. */
export function subscribeToConfigVersions(
  socketUrl: string,
  listener: (version: number) => void,
): Unsubscribe {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let currentSocket = openSocket();

  function openSocket(): WebSocket {
    const socket = new WebSocket(socketUrl);
    socket.onmessage = event => {
      const version = parseVersion(event.data);
      if (version !== null) {
        failureCount = 0;
        listener(version);
      }
    };
    // A close event also follows every error event.
    socket.onclose = () => {
      reconnectTimer = setTimeout(() => {
        currentSocket = openSocket();
      }, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
    return socket;
  }

  return () => {
    clearTimeout(reconnectTimer);
    currentSocket.onmessage = null;
    currentSocket.onclose = null;
    if (currentSocket.readyState === WebSocket.CONNECTING) {
      // On Android, close() does not cancel a connection that is still opening.
      currentSocket.onopen = () => currentSocket.close();
    } else {
      currentSocket.close();
    }
  };
}

/** Returns null when `message` is not a version announcement. */
function parseVersion(message: string): number | null {
  try {
    return announcementSchema.parse(JSON.parse(message)).version;
  } catch {
    return null;
  }
}

/** Jitter spreads the reconnections of all phones after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return (maxDelayMs * (1 + Math.random())) / 2;
}
