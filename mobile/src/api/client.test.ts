import { z } from 'zod';

import { createApi, noAnswer } from './client';

const reply = (status, body) => async () => ({
  status,
  headers: new Map(),
  text: async () => (typeof body === 'string' ? body : JSON.stringify(body)),
});
const ok = reply(200, { name: 'Carmen' });
const busy = reply(503, { code: 'unavailable', message: 'The server is busy.' });
const lost = () => Promise.reject(new TypeError('Network request failed'));
const hang = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

/** A client whose requests get these answers in turn, and then the last one again. */
function apiAnswering(answers, settings = {}) {
  const fetch = jest.fn(answers.at(-1));
  answers.forEach((answer) => fetch.mockImplementationOnce(answer));
  return { ...createApi({ server: { url: '', fetch }, ...settings }), fetch };
}

/** What a call gives or throws, once all its waiting is over. */
async function outcomeOf(call) {
  const outcome = call.catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a 503 is tried again', async () => {
  const api = apiAnswering([busy, busy, ok]);

  expect(await outcomeOf(api.get('/relatives', noAnswer))).toEqual({ name: 'Carmen' });
});

test('a server that stays busy gets four tries', async () => {
  const api = apiAnswering([busy]);

  expect(await outcomeOf(api.get('/relatives', noAnswer))).toMatchObject({ code: 'unavailable' });
  expect(api.fetch).toHaveBeenCalledTimes(4);
});

test('a request that hangs gives up after 15 seconds', async () => {
  const api = apiAnswering([hang]);

  expect(await outcomeOf(api.get('/relatives', noAnswer))).toMatchObject({ code: 'unreachable' });
});

test('a POST without an id of its own is never sent twice', async () => {
  const api = apiAnswering([lost, ok]);

  await outcomeOf(api.post('/link-codes', noAnswer, {}));

  expect(api.fetch).toHaveBeenCalledTimes(1);
});

test('a phone that knows it is offline gives up after one try', async () => {
  const api = apiAnswering([lost], { network: { isOnline: async () => false } });

  await outcomeOf(api.get('/relatives', noAnswer));

  expect(api.fetch).toHaveBeenCalledTimes(1);
});

test('a delete whose first answer was lost counts as done', async () => {
  const api = apiAnswering([lost, reply(404, { code: 'not_found', message: 'Not found.' })]);

  expect(await outcomeOf(api.delete('/readings/1'))).toBeUndefined();
});

test("a Wi-Fi sign-in page is not taken for the server's answer", async () => {
  const api = apiAnswering([reply(200, '<h1>Welcome</h1>')]);

  const outcome = await outcomeOf(api.get('/relatives', z.object({ name: z.string() })));

  expect(outcome).toMatchObject({ code: 'unexpected_answer' });
});

test.each([
  ["the server's own", 1, { code: 'signed_out', message: 'Sign in to continue.' }],
  ["a proxy's", 0, '<h1>Unauthorised</h1>'],
])('%s 401 ends the session %i times', async (_whose, times, body) => {
  const onTokenRefused = jest.fn();

  await outcomeOf(apiAnswering([reply(401, body)], { onTokenRefused }).get('/account', noAnswer));

  expect(onTokenRefused).toHaveBeenCalledTimes(times);
});
