import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { markedFamily } from '../test/marked-family.ts';

const MARKS = /HEALTH|RELATIVE|OWNER|SIBLING|@example\.org|lanterns|cs_|dv_|, 587,/;

const messagesIn = (logs) => logs.map((line) => JSON.parse(line).msg);

test("a push holds the relative's name, and no other name or health data", async () => {
  const { server } = await markedFamily();

  const pushes = [...server.pushSender.sent, ...server.pushSender.wakeUps];
  const contents = JSON.stringify(pushes.map(({ tokens, ...content }) => content));

  expect(new Set(pushes.map(({ data }) => data.type))).toEqual(
    new Set([
      'dose_due',
      'dose_taken',
      'dose_missed',
      'refill_due',
      'phone_silent',
      'plan_changed',
    ]),
  );
  expect(contents).toContain('RELATIVE');
  expect(contents).not.toMatch(/HEALTH|OWNER|SIBLING|@example\.org|\b587\b/);
});

test('database errors that quote whole rows are logged without them', async () => {
  const { server, caregiver, relative, relativePhone, addMedication } = await markedFamily();
  await sql`
    alter table medications add check (false) not valid;
    alter table readings add check (false) not valid;
    alter table caregivers add check (false) not valid`.execute(server.db);
  const reading = { type: 'glucose', glucoseMgDl: 587, takenAt: server.clock.now() };

  await Promise.allSettled([
    addMedication({ name: 'HEALTH' }),
    relativePhone.post('/readings', { relativeId: relative.id, ...reading }),
    caregiver.put('/account', { displayName: 'OWNER 2', email: caregiver.email }),
  ]);

  expect(messagesIn(server.logs).filter((text) => text === 'A request failed')).toHaveLength(3);
  expect(server.logs.join()).not.toMatch(MARKS);
});

test('push and mail failures that quote what was sent are logged without it', async () => {
  const { server, caregiver } = await markedFamily();
  const refuseAndQuote = async (sent) => {
    throw Object.assign(new Error(`Refused:\n    at ${JSON.stringify(sent)}`), { sent });
  };
  server.pushSender.send = refuseAndQuote;
  server.mailer.send = refuseAndQuote;

  await caregiver.post('/account/email/code');
  await server.clock.advanceTo('2027-03-03T10:00:00Z');

  expect(messagesIn(server.logs)).toEqual(
    expect.arrayContaining([expect.stringMatching(/push/i), expect.stringMatching(/mail/i)]),
  );
  expect(server.logs.join()).not.toMatch(MARKS);
});

test('searches and refused requests leave nothing in the log', async () => {
  const { server, caregiver } = await markedFamily();
  const before = [...server.logs];

  await caregiver.send('GET', '/medication-suggestions?q=HEALTH');
  await caregiver.send('GET', '/HEALTH');
  await caregiver.send('PUT', '/medications/HEALTH%');
  await caregiver.send('POST', '/medications', { name: 'HEALTH' });
  await caregiver.send('POST', '/auth/login', { email: caregiver.email, password: 'OWNER' });

  expect(server.logs).toEqual(before);
});
