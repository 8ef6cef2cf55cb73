import { unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { shareAsync } from 'expo-sharing';
import { sharing } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'one' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const csv = { text: 'Date', fileName: 'Mamá/Papá.csv' };

beforeEach(() => jest.clearAllMocks().useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a file is shared under its name, less what a file name cannot hold', async () => {
  await sharing.shareCsv(csv);

  expect(writeFile).toHaveBeenCalledWith('/caches/shared/one/Mamá-Papá.csv', 'Date', 'utf8');
  expect(shareAsync).toHaveBeenCalledWith('file:///caches/shared/one/Mam%C3%A1-Pap%C3%A1.csv', {
    mimeType: 'text/csv',
  });
});

test('a shared file stays readable for five minutes, and then goes', async () => {
  await sharing.shareCsv(csv);

  await jest.advanceTimersByTimeAsync(299_999);
  expect(unlink).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(unlink).toHaveBeenCalledWith('/caches/shared/one');
});
