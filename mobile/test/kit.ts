import { closePhones } from './phones';
import { stopServers } from './server';

export { moveClocks, openCaregiverPhone, openPhone, openRelativePhone } from './phones';
export { newFamily, signUp, startServer } from './server';
export { createServices } from './services';

afterEach(async () => {
  await closePhones();
  await stopServers();
});
