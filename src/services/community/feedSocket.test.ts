import { subscribeToFeedEvents } from './feedSocket';

function createSubscription() {
  const sockets = [];
  function openSocket(url) {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  const services = { apiUrl: 'https://api.sunpatch.test', openSocket };
  return { sockets, unsubscribe: subscribeToFeedEvents(services, 'secret', jest.fn()) };
}

function measureRetryDelayMs(sockets) {
  const closedAt = Date.now();
  sockets.at(-1).onclose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('sends the token in the first message and not in the URL', () => {
  const { sockets } = createSubscription();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.sunpatch.test/ws');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

it('doubles the retry delay up to 30 seconds', () => {
  const { sockets } = createSubscription();

  const delays = Array.from({ length: 7 }, () => measureRetryDelayMs(sockets));

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the retry delay after a successful connection', () => {
  const { sockets } = createSubscription();
  measureRetryDelayMs(sockets);

  sockets.at(-1).onmessage({ data: '{"type":"ready"}' });

  expect(measureRetryDelayMs(sockets)).toBe(1000);
});

it('cancels a pending retry on unsubscribe', () => {
  const { sockets, unsubscribe } = createSubscription();
  sockets[0].onclose();

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
