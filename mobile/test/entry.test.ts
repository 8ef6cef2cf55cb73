import { mkdir } from '@dr.pogodin/react-native-fs';
import { registerRootComponent } from 'expo';
import { isTaskDefined } from 'expo-task-manager';

import { reminders } from '@/device/reminders';

const mockLoaded = [];
jest.mock('@sentry/react-native', () => mockLoaded.push('Sentry'));
jest.mock('expo-calendar/legacy', () => mockLoaded.push('calendar'));
jest.mock('expo-image-manipulator', () => mockLoaded.push('images'));
jest.mock('expo-print', () => mockLoaded.push('printing'));
jest.mock('react-native-vision-camera', () => mockLoaded.push('camera'));

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async () => false,
  mkdir: jest.fn(async () => undefined),
  readDir: async () => [],
}));

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://care.example.org';
  jest.requireActual('../index');
});

test("the phone's entry registers the app with the real services", () => {
  const [App] = registerRootComponent.mock.lastCall;

  expect(App().props.services.reminders).toBe(reminders);
});

test('the background tasks are defined before anything is mounted', () => {
  expect(isTaskDefined('periodic-sync')).toBe(true);
  expect(isTaskDefined('silent-push-sync')).toBe(true);
});

test('each launch takes the folder of card photos out of backups', () => {
  expect(mkdir).toHaveBeenCalledWith('/documents/health-cards', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a launch runs no camera, calendar or printing library, nor Sentry without an address', () => {
  expect(mockLoaded).toEqual([]);
});
