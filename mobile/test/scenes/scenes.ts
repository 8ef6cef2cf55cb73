import { gettingStarted, more } from './account.ts';
import { medications, today } from './doses.ts';
import { relative } from './relative.ts';
import { appointments, forTheDoctor, readings } from './visit.ts';

/** Every screen in each of its states. A new screen or state gets a line in one of these tables. */
export const scenes = {
  ...gettingStarted,
  ...today,
  ...medications,
  ...appointments,
  ...readings,
  ...forTheDoctor,
  ...more,
  ...relative,
};
