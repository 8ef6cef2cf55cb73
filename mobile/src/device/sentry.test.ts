import * as Sentry from '@sentry/react-native';
import { startSentry } from './sentry';

// What React Native does with an uncaught error. Sentry puts its own handler in front of it.
const crash = jest.fn();
ErrorUtils.setGlobalHandler(crash);

function startReporting(send = jest.fn(async () => ({}))) {
  const crashReports = startSentry({
    dsn: 'https://key@crashes.invalid/1',
    transport: () => ({ send, flush: async () => true }),
  });

  async function sentEnvelopes() {
    await Sentry.flush();
    return send.mock.calls.map(([envelope]) => envelope);
  }

  async function sentEvents() {
    const envelopes = await sentEnvelopes();
    return envelopes.flatMap(([, items]) => items.map(([, event]) => event));
  }

  return { crashReports, sentEnvelopes, sentEvents };
}

test('no planted name or value is in anything that is sent', async () => {
  const { crashReports, sentEnvelopes } = startReporting();
  Sentry.setUser({ email: 'MARKED@example.com' });
  Sentry.setTag('relative', 'MARKED Carmen');
  Sentry.setContext('reading', { glucose: 'MARKED 187' });
  Sentry.addBreadcrumb({ message: 'GET /medication-suggestions?q=MARKED' });

  crashReports.reportError(new Error('Could not save MARKED', { cause: new Error('MARKED') }));
  crashReports.reportError(new Error('Notes:\n    at MARKED (https://example.com/MARKED.js:1:2)'));
  crashReports.reportError(Object.assign(new Error(), { name: 'MARKED Carmen' }));
  crashReports.reportError({ MARKED: 'MARKED 187' });
  crashReports.reportError('MARKED');
  crashReports.screenShown('/medications/new?name=MARKED', 120);

  const envelopes = await sentEnvelopes();
  expect(envelopes).toHaveLength(6);
  expect(JSON.stringify(envelopes)).not.toContain('MARKED');
});

test('a crash is sent as its class and its place in the bundle', async () => {
  const { crashReports, sentEvents } = startReporting();
  const stack = 'TypeError: no dose\n    at confirm (main.jsbundle:7:52814)';

  crashReports.reportError(Object.assign(new TypeError('no dose'), { stack }));

  const [event] = await sentEvents();
  expect(event.exception.values).toEqual([
    {
      type: 'TypeError',
      mechanism: { type: 'generic', handled: true },
      stacktrace: { frames: [{ filename: 'app:///main.jsbundle', lineno: 7, colno: 52814 }] },
    },
  ]);
});

test('a screen is timed under its route pattern', async () => {
  const { crashReports, sentEvents } = startReporting();

  crashReports.screenShown('/(caregiver)/medications/[id]', 250);

  const [event] = await sentEvents();
  expect(event.transaction).toBe('/(caregiver)/medications/[id]');
  expect(event.timestamp - event.start_timestamp).toBeCloseTo(0.25);
});

test('a report that cannot be delivered does not stop the next', async () => {
  const unreachable = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  const { crashReports, sentEvents } = startReporting(unreachable);

  crashReports.reportError(new TypeError('first'));
  crashReports.reportError(new RangeError('second'));

  expect(await sentEvents()).toHaveLength(2);
});

test('an uncaught error is reported as fatal, and still reaches React Native', async () => {
  const { sentEvents } = startReporting();
  const error = new RangeError('MARKED');

  await ErrorUtils.getGlobalHandler()(error, true);

  expect(await sentEvents()).toMatchObject([
    { level: 'fatal', exception: { values: [{ type: 'RangeError' }] } },
  ]);
  expect(crash).toHaveBeenCalledWith(error, true);
});
