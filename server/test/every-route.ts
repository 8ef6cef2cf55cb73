import { randomUUID } from 'node:crypto';

import { shownDoseSchema } from '@companion/core/doses';

import { createFamily, linkPhone, PASSWORD as password } from './families.ts';
import { START } from './test-server.ts';

/** A family with one of everything, and a dose that is due. */
export async function setScene(server) {
  const family = await createFamily(server, { displayName: 'Secreta' });
  const { caregiver, relative } = family;
  const relativeId = relative.id;
  const medication = await family.addMedication({ times: ['06:00'] });
  return {
    ...family,
    relativeId,
    medication,
    replacedPhone: family.relativePhone,
    relativePhone: await linkPhone(server, caregiver, relative),
    sibling: await family.addSibling(),
    cousin: await family.addSibling(),
    asNeeded: await family.addMedication({ name: 'Paracetamol', asNeeded: true }),
    dose: (await family.dosesOn('2027-03-01'))[0],
    appointment: await caregiver.post('/appointments', { relativeId, ...APPOINTMENT }),
    reading: await caregiver.post('/readings', { relativeId, ...READING }),
  };
}

const APPOINTMENT = {
  title: 'Eyes',
  place: 'Clinic',
  startAt: START,
  durationMin: 30,
  notes: 'Fast',
};
const READING = { type: 'bloodPressure', systolic: 130, diastolic: 85, pulse: 70, takenAt: START };
const DATES = { from: '2027-03-01', to: '2027-03-01' };
const MEDICATION = {
  name: 'Enalapril',
  labelRef: 'enalapril',
  doseText: '10 mg',
  notes: 'With food',
  times: ['08:00'],
  weekdays: [1],
  startDate: '2027-03-02',
  endDate: '2027-04-01',
  everyNDays: 1,
  missedAfterMin: 60,
  unitsPerDose: 1,
  stockCount: 30,
  version: 1,
};
const RELATIVE = { displayName: 'Ana', timeZone: 'Europe/Madrid', phone: '600123456' };
const REPORT = {
  planVersion: 1,
  remindersAllowed: true,
  exactAlarmsAllowed: true,
  remindersUntil: START,
  clock: START,
  utcOffsetMin: 0,
  language: 'en',
  pushToken: 'ExponentPushToken[phone]',
};

const nothing = () => ({});
const sending = (body) => () => ({ body });
const asking =
  (query) =>
  ({ relativeId }) => ({ query: { relativeId, ...query } });
const telling =
  (body) =>
  ({ relativeId }) => ({ body: { relativeId, ...body } });
const at = (record, body) => (scene) => ({ params: { id: scene[record].id }, body });
const saving = (record, body) => (scene) =>
  at(record, { relativeId: scene.relativeId, ...body })(scene);

/** A well-formed request about the scene's family for each route, by whom the route is for. */
const ROUTES = {
  anyone: {
    'GET /openapi.json': nothing,
    'GET /health': nothing,
    'GET /health/minute-job': nothing,
    'GET /privacy': nothing,
    'GET /delete-account': nothing,
    'GET /enter-code/{code}': () => ({ params: { code: 'ABCDEFGH' } }),
    'GET /join/{code}': () => ({ params: { code: 'ABCDEFGH' } }),
    'GET /live': nothing,
    'POST /auth/register': () => ({
      body: { email: `${randomUUID()}@example.org`, password, displayName: 'Ana' },
    }),
    'POST /auth/login': ({ caregiver }) => ({ body: { email: caregiver.email, password } }),
    'POST /auth/totp': sending({ challenge: 'unknown', code: '123456' }),
    'POST /auth/password-reset': () => ({ body: { email: `${randomUUID()}@example.org` } }),
    'POST /auth/password-reset/confirm': () => ({
      body: { email: `${randomUUID()}@example.org`, code: '123456', newPassword: password },
    }),
    'POST /link-codes/redeem': () => ({ body: { code: 'ABCDEFGH', installId: randomUUID() } }),
  },
  anyCaregiver: {
    'POST /auth/logout': nothing,
    'GET /account': nothing,
    'PUT /account': () => ({
      body: {
        email: `${randomUUID()}@example.org`,
        password,
        displayName: 'Ana',
        phone: '600123456',
      },
    }),
    'DELETE /account': sending({ password }),
    'GET /account/owned-circles': nothing,
    'POST /account/password': sending({ password, newPassword: 'eight blue lanterns' }),
    'POST /account/email/code': nothing,
    'POST /account/email/confirm': sending({ code: '123456' }),
    'POST /account/totp': sending({ password }),
    'DELETE /account/totp': sending({ password }),
    'POST /account/totp/confirm': sending({ code: '123456' }),
    'POST /account/totp/recovery-codes': sending({ password }),
    'PUT /consent': sending({ healthDataGranted: true, textVersion: 1 }),
    'PUT /push-registration': sending({
      token: 'ExponentPushToken[a]',
      language: 'en',
      timeZone: 'UTC',
    }),
    'GET /medication-suggestions': () => ({ query: { q: 'met' } }),
    'GET /relatives': nothing,
    'POST /relatives': sending(RELATIVE),
  },
  anyConsentingCaregiver: {
    'POST /invitations/redeem': sending({ code: 'ABCDEFGH' }),
  },
  anyConsentingOrPhone: {
    'GET /notices': nothing,
    'POST /notices/acknowledge': sending({ ids: [1] }),
  },
  circle: {
    'PUT /relatives/{id}': at('relative', RELATIVE),
    'POST /link-codes': telling(),
    'POST /unlink-codes': telling(),
    'DELETE /relatives/{id}/phone': at('relative'),
  },
  consentingCircle: {
    'GET /relatives/{id}/circle': at('relative'),
    'PUT /relatives/{id}/alerts': at('relative', { mutesTaken: true }),
    'GET /medications': asking(),
    'POST /medications': telling(MEDICATION),
    'PUT /medications/{id}': saving('medication', MEDICATION),
    'DELETE /medications/{id}': at('medication'),
    'POST /medications/{id}/continue': saving('medication', MEDICATION),
    'POST /medications/{id}/doses': at('asNeeded', { confirmedAt: START }),
    'PUT /hold': telling({ held: true }),
    'GET /doses': asking(DATES),
    'POST /doses/{id}/skip': at('dose', { reason: 'Blood test' }),
    'POST /doses/{id}/undo': at('dose'),
    'GET /phone-status': asking(),
    'GET /appointments': asking(DATES),
    'POST /appointments': telling(APPOINTMENT),
    'PUT /appointments/{id}': saving('appointment', APPOINTMENT),
    'DELETE /appointments/{id}': at('appointment'),
    'GET /readings': asking(DATES),
    'GET /readings/latest': asking(),
    'PUT /readings/{id}': saving('reading', READING),
    'DELETE /readings/{id}': at('reading'),
    'GET /reading-prompts': asking(),
    'PUT /reading-prompts': telling({ glucose: ['08:00'], bloodPressure: ['20:00'] }),
    'GET /summary': asking(DATES),
    'GET /export': asking({ kind: 'doses' }),
  },
  circleOrPhone: {
    'POST /doses/{id}/confirm': ({ dose }) => ({
      params: { id: dose.id },
      body: { confirmedAt: START, shown: shownDoseSchema.parse(dose) },
    }),
    'POST /readings': telling({
      type: 'glucose',
      glucoseMgDl: 110,
      context: 'fasting',
      takenAt: START,
    }),
  },
  owner: {
    'DELETE /relatives/{id}': at('relative', { password }),
    'DELETE /health-data': telling({ password }),
  },
  consentingOwner: {
    'POST /invitations': telling(),
    'DELETE /relatives/{id}/invitations': at('relative'),
    'POST /relatives/{id}/hand-over': ({ relativeId, cousin }) => ({
      params: { id: relativeId },
      body: { memberId: cousin.id, password },
    }),
    'DELETE /relatives/{id}/circle/{memberId}': ({ relativeId, cousin }) => ({
      params: { id: relativeId, memberId: cousin.id },
    }),
  },
  anyPhone: {
    'GET /phone/plan': () => ({ query: { heldVersion: 0 } }),
    'PUT /phone/report': sending(REPORT),
    'POST /unlink-codes/redeem': sending({ code: 'ABCDEFGH' }),
  },
};

export const everyRoute = Object.entries(ROUTES).flatMap(([audience, routes]) =>
  Object.entries(routes).map(([route, requestIn]) => ({ route, audience, requestIn })),
);

/** The arguments for a client's `send`. */
export function addressed(route, { params, query, body }) {
  const [method, pattern] = route.split(' ');
  const asText = (value) => (typeof value === 'string' ? value : String(JSON.stringify(value)));
  const encoded = (value) => encodeURIComponent(asText(value).toWellFormed());
  const path = pattern.replace(/{(\w+)}/g, (_, name) => encoded(params[name]));
  const search = Object.entries(query ?? {}).map(([name, value]) => `${name}=${encoded(value)}`);
  return [method, `${path}?${search.join('&')}`, body];
}
