import { generateAllDoses, horizonAt } from '../doses/generate-doses.ts';
import { markMissed } from '../doses/mark-missed.ts';
import { noticeDue } from '../doses/notice-due.ts';
import { noticeRefills } from '../medications/notice-refills.ts';
import { noticeSilentPhones } from '../phone-watch/notice-silent-phones.ts';
import type { Services } from '../services.ts';

/** The most urgent first. Each finds its own work, so one that fails is made up for next minute. */
const steps: Record<string, (services: Services) => Promise<void>> = {
  makeDosesSleptThrough: ({ db, clock }) => generateAllDoses(db, clock.now()),
  markMissed,
  noticeDue,
  noticeSilentPhones,
  noticeRefills,
  makeDosesAhead: ({ db, clock }) => generateAllDoses(db, horizonAt(clock.now())),
};

export async function runMinute(services: Services): Promise<void> {
  const failures: unknown[] = [];
  for (const [step, run] of Object.entries(steps)) {
    await run(services).catch((error: unknown) => {
      services.log.error({ err: error, step }, 'A step of the minute job failed');
      failures.push(error);
    });
  }
  if (failures.length > 0) throw new AggregateError(failures, 'The minute job did not finish');

  const finishedAt = services.clock.now();
  await services.db
    .insertInto('jobRuns')
    .values({ name: 'minute', finishedAt })
    .onConflict((run) => run.column('name').doUpdateSet({ finishedAt }))
    .execute();
}
