import { beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

// About one test in a thousand loses a race with the real server. CI logs that and tries once more.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

// A real server answers when it likes, outside any act(). Tests wait with findBy… and waitFor.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
