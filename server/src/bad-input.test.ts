import * as fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

import { addressed, everyRoute, setScene } from '../test/every-route.ts';
import { startTestServer } from '../test/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const RUNS = { seed: 20270107, numRuns: Number(process.env.PROPERTY_RUNS ?? 60) };
const DEEPLY_NESTED = JSON.parse('['.repeat(1000) + ']'.repeat(1000));
const IMPOSSIBLE_YEARS = ['0000', '99999', '+275760'];

const anyValue = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom(
    '',
    '1900-01-01',
    '2099-12-31',
    '2099-12-31T23:59:59-23:59',
    2 ** 31,
    2 ** 53,
    1e308,
    -1,
    0.5,
  ),
);

/** The path to each single value in a request. */
function fieldsOf(value, path = []) {
  if (typeof value !== 'object') return value === undefined ? [] : [path];
  return Object.entries(value).flatMap(([key, inner]) => fieldsOf(inner, [...path, key]));
}

const valueAt = (request, path) => path.reduce((value, key) => value[key], request);

function spoiled(request, path, value) {
  const copy = structuredClone(request);
  valueAt(copy, path.slice(0, -1))[path.at(-1)] = value;
  return copy;
}

/** Values that are wrong for a field, whatever it means. */
function impossibleValuesFor(request, path) {
  const [, afterYear] = /^\d{4}(-\d\d-.*)/.exec(valueAt(request, path)) ?? [];
  const dates = afterYear ? IMPOSSIBLE_YEARS.map((year) => year + afterYear) : [];
  // An address can't hold a lone surrogate.
  const surrogates = path[0] === 'body' ? ['a\ud800b'] : [];
  return ['a\0b', 'x'.repeat(5000), DEEPLY_NESTED, ...surrogates, ...dates];
}

async function prepare({ route, audience, requestIn }) {
  const scene = await setScene(server);
  const client = audience.endsWith('Phone') ? scene.relativePhone : scene.caregiver;
  const request = requestIn(scene);
  return {
    request,
    sendWith: async (path, value) => ({
      path,
      ...(await client.send(...addressed(route, spoiled(request, path, value)))),
    }),
    async sendRaw(body) {
      const [method, path] = addressed(route, request);
      const headers = {
        authorization: `Bearer ${client.token}`,
        'content-type': 'application/json',
      };
      const response = await fetch(server.url + path, { method, headers, body });
      return { status: response.status, body: await response.json() };
    },
  };
}

const isClearRefusal = ({ status, body }) =>
  status >= 400 && status < 500 && body.code && body.message;

const sample = await setScene(server);
const routesWithInput = everyRoute.filter(
  ({ requestIn }) => fieldsOf(requestIn(sample)).length > 0,
);
const routesWithBody = everyRoute.filter(({ requestIn }) => requestIn(sample).body);

describe.each(routesWithInput)('$route', (route) => {
  test('refuses an impossible value in any field', async () => {
    const { request, sendWith } = await prepare(route);

    const answers = await Promise.all(
      fieldsOf(request).flatMap((path) =>
        impossibleValuesFor(request, path).map((value) => sendWith(path, value)),
      ),
    );

    expect(answers.filter((answer) => !isClearRefusal(answer))).toEqual([]);
  });

  test('accepts or clearly refuses any value in any field', { timeout: 0 }, async () => {
    const { request, sendWith } = await prepare(route);

    const neverFails = fc.asyncProperty(
      fc.constantFrom(...fieldsOf(request)),
      anyValue,
      async (path, value) => {
        expect(await sendWith(path, value)).toSatisfy(
          (answer) => answer.status < 300 || isClearRefusal(answer),
        );
      },
    );

    await fc.assert(neverFails, RUNS);
  });
});

test.each(routesWithBody)(
  '$route refuses a body that is no JSON object, or too large',
  async (route) => {
    const { sendRaw } = await prepare(route);

    const answers = await Promise.all(
      ['', '{"a":', 'null', '[]', '['.repeat(16_000), ' '.repeat(17_000)].map(sendRaw),
    );

    expect(answers.map(({ status }) => status)).toEqual([400, 400, 400, 400, 400, 413]);
  },
);

test.each(['doses', 'readings', 'appointments', 'summary'])(
  'two centuries of %s are refused',
  async (path) => {
    const range = `relativeId=${sample.relativeId}&from=1900-01-01&to=2099-12-31`;

    await expect(sample.caregiver.get(`/${path}?${range}`)).rejects.toThrow('ten years at most');
  },
);
