import { addDays, instantOf } from '@companion/core/calendar';
import { MINUTE, shifted } from '@companion/core/durations';
import { randomUUID } from 'node:crypto';

import { addSampleFamily } from '../dev/sample-family/add-sample-family.ts';
import { LUCIA, SAMPLE_PASSWORD } from '../dev/sample-family/people.ts';
import { DEV_SETTINGS } from '../dev/settings.ts';
import { parseConfig } from '../src/config.ts';
import { authenticatorCode, turnOnTwoFactor } from './accounts.ts';
import { signUp } from './families.ts';
import { reportPhone } from './phone-reports.ts';
import { copyOf, createTestDatabase } from './test-database.ts';
import { startTestServer } from './test-server.ts';

const TIME_ZONE = 'Europe/Madrid';
/** A Wednesday. */
const TODAY = '2027-02-17';
const at = (time, daysLater = 0) => instantOf(addDays(TODAY, daysLater), time, TIME_ZONE);

/** Makes the sample family once. Each stage is a server on its own copy, at 07:55 in Madrid. */
export async function prepareSampleFamily() {
  const original = await createTestDatabase();
  const name = new URL(original.url).pathname.slice(1);
  const config = parseConfig({ ...DEV_SETTINGS, DATABASE_URL: original.url });
  const now = at('07:55');
  const family = await addSampleFamily(config, now, TIME_ZONE);

  return {
    drop: original.drop,
    newStage: async () =>
      stageOn(await startTestServer({ now, database: await copyOf(name) }), family),
  };
}

function stageOn(server, { relativeId, tokens }) {
  const lucia = { ...server.client(tokens.lucia), password: SAMPLE_PASSWORD };
  const carmen = server.client(tokens.carmen);
  const waitUntil = (time, daysLater) => server.clock.advanceTo(at(time, daysLater));
  const report = (fields) =>
    reportPhone(
      { server, relativePhone: carmen, relative: { id: relativeId } },
      { utcOffsetMin: 60, ...fields },
    );

  async function liveUntil(time) {
    server.clock.set(at(time));
    const doses = await lucia.get(`/doses?relativeId=${relativeId}&from=${TODAY}&to=${TODAY}`);
    for (const { id, scheduledAt } of doses.filter((dose) => dose.scheduledAt < at(time))) {
      await carmen.post(`/doses/${id}/confirm`, { confirmedAt: shifted(scheduledAt, 5 * MINUTE) });
    }
    await report();
    await waitUntil(time);
    const ids = (await lucia.get('/notices')).map(({ id }) => id);
    await lucia.post('/notices/acknowledge', { ids });
  }

  return {
    server,
    lucia,
    relativeId,
    today: TODAY,
    email: LUCIA.email,
    password: SAMPLE_PASSWORD,
    liveUntil,
    waitUntil,
    reportPhone: report,
    sessionOf: (who) => SESSIONS[who](server, tokens),
    turnOnTwoFactor: () => turnOnTwoFactor(server, lucia),
    authenticatorCode: (secret) => authenticatorCode(server, secret),
    redeem: (code) => server.client().post('/link-codes/redeem', { code, installId: randomUUID() }),
  };
}

const NEWCOMER = { displayName: 'Ana', email: 'ana.sample@example.org' };

const SESSIONS = {
  visitor: () => ({}),
  lucia: (_, tokens) => ({ token: tokens.lucia }),
  pablo: (_, tokens) => ({ token: tokens.pablo }),
  carmen: (_, tokens) => ({ deviceToken: tokens.carmen }),
  withoutConsent: async (server) => ({
    token: (await signUp(server, { ...NEWCOMER, consent: false })).token,
  }),
  withoutRelative: async (server) => ({ token: (await signUp(server, NEWCOMER)).token }),
  /** Has added a relative and nothing else. */
  async beginner(server) {
    const { post, token } = await signUp(server, NEWCOMER);
    await post('/relatives', { displayName: 'José', timeZone: TIME_ZONE });
    return { token };
  },
};
