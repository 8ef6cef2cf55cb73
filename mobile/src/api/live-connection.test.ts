import { createAppState } from '../../dev/app-state';
import { createNetwork } from '../../dev/network';
import { keepConnected } from './live-connection';

function connect() {
  const sockets = [];
  class WebSocket {
    send = jest.fn();
    close = jest.fn(() => this.onclose({ code: 1000 }));
    constructor(url) {
      sockets.push(Object.assign(this, { url }));
    }
  }
  const phone = { appState: createAppState(), network: createNetwork() };
  const server = { url: 'https://care.example.org', WebSocket };
  const heard = [];
  const stop = keepConnected({ ...phone, server }, 'cs_token', (message) => heard.push(message));
  return { ...phone, sockets, heard, stop };
}

const DROPPED = { code: 1006 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the token goes in the first message, never in the address', () => {
  const [socket] = connect().sockets;

  socket.onopen();

  expect(socket.url).toBe('wss://care.example.org/live');
  expect(socket.send).toHaveBeenCalledWith('{"token":"cs_token","changes":true}');
});

test('each failure doubles the wait before the next try', () => {
  const { sockets } = connect();
  sockets[0].onclose(DROPPED);
  jest.advanceTimersByTime(500);
  sockets[1].onclose(DROPPED);

  jest.advanceTimersByTime(999);
  expect(sockets).toHaveLength(2);
  jest.advanceTimersByTime(1);
  expect(sockets).toHaveLength(3);
});

test('a connection whose heartbeats stop is replaced', () => {
  const { sockets } = connect();
  sockets[0].onmessage({ data: '{"event":"heartbeat"}' });

  jest.advanceTimersByTime(63_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('the network coming back reconnects at once', () => {
  const { sockets, network } = connect();
  sockets[0].onclose(DROPPED);

  network.goOnline();

  expect(sockets).toHaveLength(2);
});

test('an app in the background holds no connection', () => {
  const { sockets, appState } = connect();

  appState.goToBackground();
  jest.advanceTimersByTime(120_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

test('a socket that opens after it was given up is closed, unused', () => {
  const { sockets, appState } = connect();
  appState.goToBackground();
  sockets[0].close.mockClear();

  sockets[0].onopen();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets[0].send).not.toHaveBeenCalled();
});

test('once stopped it never reconnects', () => {
  const { sockets, network, stop } = connect();

  stop();
  network.goOnline();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});

test("a message that it can't read makes the app catch up", () => {
  const { sockets, heard } = connect();

  sockets[0].onmessage({ data: '{"event":"from_a_newer_server"}' });

  expect(heard).toEqual([{ event: 'catch_up' }]);
});
