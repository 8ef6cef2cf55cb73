import * as Sentry from '@sentry/react-native';
import { crashReports } from './crash-reports';

test('without an address, reporting does nothing and Sentry never starts', async () => {
  crashReports.reportError(new Error('No one is listening'));
  crashReports.screenShown('/today', 100);
  await new Promise((resolve) => setTimeout(resolve));

  expect(Sentry.getClient()).toBeUndefined();
});
