import { SECOND } from '@companion/core/durations';
import {
  HEARTBEAT_EVERY,
  liveMessageSchema,
  REFUSAL_CLOSE_CODE,
  type LiveMessage,
} from '@companion/core/live';

import type { Services } from '@/device/services';

const FIRST_WAIT = 0.5 * SECOND;
const LONGEST_WAIT = 30 * SECOND;
const DEAD_AFTER = 2.5 * HEARTBEAT_EVERY;
const ACCESS_ENDED = [REFUSAL_CLOSE_CODE + 401, REFUSAL_CLOSE_CODE + 403];
const CATCH_UP: LiveMessage = { event: 'catch_up' };

/** Holds a live connection while the app is in front. Gives back the function that stops it. */
export function keepConnected(
  { server, appState, network }: Pick<Services, 'server' | 'appState' | 'network'>,
  token: string,
  hear: (message: LiveMessage) => void,
): () => void {
  let current: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wait = FIRST_WAIT;

  function hangUp() {
    const socket = current;
    current = undefined;
    clearTimeout(timer);
    socket?.close();
  }

  function reconnectIn(milliseconds: number) {
    clearTimeout(timer);
    timer = setTimeout(reconnect, milliseconds);
  }

  function reconnect() {
    hangUp();
    if (!appState.isInForeground()) return;
    const socket = new server.WebSocket(`${server.url.replace(/^http/, 'ws')}/live`);
    current = socket;
    reconnectIn(DEAD_AFTER);

    socket.onopen = () => {
      // Android ignores `close` while a socket is still connecting.
      if (socket !== current) return socket.close();
      socket.send(JSON.stringify({ token, changes: true }));
    };
    socket.onmessage = ({ data }) => {
      if (socket !== current) return;
      wait = FIRST_WAIT;
      reconnectIn(DEAD_AFTER);
      hear(readMessage(String(data)));
    };
    socket.onclose = ({ code }) => {
      if (socket !== current) return;
      // The random part keeps every phone from coming back to a restarted server at once.
      reconnectIn(wait * (0.5 + Math.random()));
      wait = Math.min(wait * 2, LONGEST_WAIT);
      // The requests that follow find out what has ended, and act on it.
      if (ACCESS_ENDED.includes(code)) hear(CATCH_UP);
    };
  }

  reconnect();
  const stops = [appState.onChange(reconnect), network.onChange(reconnect), hangUp];
  return () => stops.forEach((stop) => stop());
}

function readMessage(text: string): LiveMessage {
  try {
    return liveMessageSchema.parse(JSON.parse(text));
  } catch {
    // A newer server may say what this version can't read. Refetching covers whatever it meant.
    return CATCH_UP;
  }
}
