import type { LiveEvent } from '@/services/api/schema';
import type { NetworkService } from '@/services/network';

const CLOSE_CODE_UNAUTHORIZED = 4401;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

interface Options {
  apiUrl: string;
  network: NetworkService;
  token: string;
  onEvent: (event: LiveEvent) => void;
  onUnauthorized: () => void;
}

/** Keeps the /events socket open, reconnecting with exponential backoff. Returns a function that disconnects. */
export function connectLiveEvents({ apiUrl, network, token, onEvent, onUnauthorized }: Options): () => void {
  let socket: WebSocket;
  let reconnectTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = INITIAL_BACKOFF_MS;

  function openSocket(): void {
    socket = network.openSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      backoffMs = INITIAL_BACKOFF_MS;
      onEvent(JSON.parse(data) as LiveEvent);
    };
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODE_UNAUTHORIZED) onUnauthorized();
      else scheduleReconnect();
    };
  }

  function scheduleReconnect(): void {
    // The jitter spreads out the reconnections that follow a server restart.
    reconnectTimeoutId = setTimeout(openSocket, backoffMs * (0.5 + Math.random() / 2));
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimeoutId);
    socket.onclose = null;
    socket.close();
  };
}
