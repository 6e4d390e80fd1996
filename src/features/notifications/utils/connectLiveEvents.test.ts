import { TestNetworkService } from '@dev/testing/TestNetworkService';

import { connectLiveEvents } from './connectLiveEvents';

function createConnection() {
  const network = new TestNetworkService(true);
  const handlers = { onEvent: jest.fn(), onUnauthorized: jest.fn() };
  const disconnect = connectLiveEvents({
    apiUrl: 'https://api.example.com',
    network,
    token: 'secret',
    ...handlers,
  });
  return { sockets: network.sockets, disconnect, ...handlers };
}

function measureReconnectDelayMs(sockets) {
  const closedAtMs = Date.now();
  sockets.at(-1).emitClose(1006);
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('opens a URL without the token', () => {
  expect(createConnection().sockets[0].url).toBe('wss://api.example.com/events');
});

test('sends the token as the first message', () => {
  const { sockets } = createConnection();

  sockets[0].emitOpen();

  expect(sockets[0].sentMessages).toEqual(['{"token":"secret"}']);
});

test('doubles the reconnect delay up to 30 s', () => {
  const { sockets } = createConnection();

  const delaysMs = Array.from({ length: 7 }, () => measureReconnectDelayMs(sockets));

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('resets the reconnect delay after an event', () => {
  const { sockets } = createConnection();
  measureReconnectDelayMs(sockets);

  sockets[1].emitEvent({ type: 'connected' });

  expect(measureReconnectDelayMs(sockets)).toBe(1000);
});

test('does not reconnect after close code 4401', () => {
  const { sockets } = createConnection();

  sockets[0].emitClose(4401);

  expect(jest.getTimerCount()).toBe(0);
});

test('cancels a pending reconnection on disconnect', () => {
  const { sockets, disconnect } = createConnection();
  sockets[0].emitClose(1006);

  disconnect();

  expect(jest.getTimerCount()).toBe(0);
});
