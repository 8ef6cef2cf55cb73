import { AppState } from 'react-native';
import { clock } from './clock';

function listenFrom(instant) {
  jest.useFakeTimers({ now: new Date(instant) });
  const ticks = [];
  const stop = clock.onTick((now) => ticks.push(now.toISOString()));
  return { ticks, stop };
}

afterEach(() => jest.useRealTimers());

test('it ticks as each minute begins', () => {
  const { ticks } = listenFrom('2027-03-01T08:59:40Z');

  jest.advanceTimersByTime(90_000);

  expect(ticks).toEqual(['2027-03-01T09:00:00.000Z', '2027-03-01T09:01:00.000Z']);
});

test('it ticks at once when the app comes back after a night asleep', () => {
  const { ticks } = listenFrom('2027-03-01T22:00:10Z');
  const [, changeState] = AppState.addEventListener.mock.lastCall;
  jest.setSystemTime(new Date('2027-03-02T08:00:10Z'));

  changeState('active');

  expect(ticks).toEqual(['2027-03-02T08:00:10.000Z']);
});

test('a listener that stopped hears no more', () => {
  const { ticks, stop } = listenFrom('2027-03-01T08:59:40Z');

  stop();
  jest.advanceTimersByTime(90_000);

  expect(ticks).toEqual([]);
});
