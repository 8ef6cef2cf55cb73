import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Loaded } from './loaded';
import { Screen } from './screen';
import { press, showScreen } from './test/show-screen';
import { Text } from './text';

const never = () => new Promise(() => undefined);
const fail = () => Promise.reject(new Error('down'));
const cachedAt = (instant) => ({
  initialData: 'Metformin',
  initialDataUpdatedAt: Date.parse(instant),
});

function showQuery(options) {
  return showScreen(function Medicine() {
    const query = useQuery({ queryKey: ['medicine'], ...options });
    return (
      <Screen title="Medicine" query={query}>
        <Loaded query={query}>{(name) => <Text>{name}</Text>}</Loaded>
      </Screen>
    );
  });
}

test('a first load says that it is loading', async () => {
  await showQuery({ queryFn: never });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed first load can be tried again', async () => {
  await showQuery({
    queryFn: jest.fn().mockImplementationOnce(fail).mockResolvedValue('Metformin'),
  });

  await press('Try again');

  expect(await screen.findByText('Metformin')).toBeOnTheScreen();
});

test('offline with nothing cached, it says so', async () => {
  const { network } = await showQuery({ queryFn: never });

  await act(network.goOffline);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('after a failed refresh, cached data stays, under its age', async () => {
  await showQuery({ queryFn: fail, ...cachedAt('2027-01-07T13:52:00Z') });

  expect(await screen.findByText('Offline, last updated 14:52')).toBeOnTheScreen();
  expect(screen.getByText('Metformin')).toBeOnTheScreen();
});

test('offline, data from an earlier day is dated', async () => {
  const { network } = await showQuery({ queryFn: never, ...cachedAt('2027-01-02T13:52:00Z') });

  await act(network.goOffline);

  expect(await screen.findByText('Offline, last updated Sat, Jan 2, 14:52')).toBeOnTheScreen();
});
