import {
  goOffline,
  liveUntil,
  neverAsked,
  onPhone,
  openAsCarmen,
  openAsVisitor,
  press,
  pressKeys,
  see,
  waitUntil,
} from './steps.ts';

const enterCode = [openAsVisitor('/start'), press('I received a code')];
const unasked = [liveUntil('11:30'), openAsCarmen(neverAsked), see('Turn on reminders')];
const prompt = [liveUntil('10:02'), openAsCarmen()];
const outlivePlan = onPhone(({ clock }) => clock.advance({ minutes: 40 * 24 * 60 }));
const setClockBack = onPhone(({ clock }) => clock.advance({ minutes: -12 * 60 }));
const fillStorage = onPhone(({ database }) => {
  database.run = database.transaction = () => Promise.reject(new Error('The disk is full'));
});
const refuseReminders = onPhone(({ reminders }) => reminders.refuse());
const withoutExactAlarms = ({ reminders }) => {
  reminders.grant();
  reminders.turnOffExactAlarms();
};
const withoutNetwork = ({ network }) => network.goOffline();
const withSilentServer = ({ server }) => (server.fetch = () => new Promise(() => undefined));
const holdHeader = (_, phone) => phone.hold('Carmen');

async function askForGlucoseInMmol({ lucia, relativeId }) {
  await lucia.put(`/relatives/${relativeId}`, { glucoseUnit: 'mmol/L' });
  await lucia.put('/reading-prompts', { relativeId, glucose: ['10:00'], bloodPressure: [] });
}

const addLongName = ({ lucia, relativeId, today }) =>
  lucia.post('/medications', {
    relativeId,
    name: 'Olmesartan with hydrochlorothiazide',
    doseText: 'Half a tablet, 20 mg / 12.5 mg',
    times: ['12:00'],
    startDate: today,
  });

export const relative = {
  'simple-enter-code': [...enterCode, pressKeys('WM7QK')],
  'simple-wrong-code': [
    ...enterCode,
    pressKeys('WM7QK2AB'),
    press('Continue'),
    see('Code not recognised'),
  ],
  'simple-dose': [waitUntil('08:02'), openAsCarmen(), see('I took it')],
  'simple-done': [
    liveUntil('13:00'),
    waitUntil('14:03'),
    openAsCarmen(),
    press('I took it'),
    see('Done'),
  ],
  'simple-rest': [liveUntil('11:30'), openAsCarmen(), see('No medicine now.')],
  'simple-long-name': [addLongName, liveUntil('11:50'), openAsCarmen(), see('I took it')],
  'simple-missed': [liveUntil('13:00'), waitUntil('15:10'), openAsCarmen(), see('I took it')],
  'simple-permission': unasked,
  'simple-permission-refused': [...unasked, refuseReminders, press('Turn on reminders')],
  'simple-permission-exact': [
    liveUntil('11:30'),
    openAsCarmen(withoutExactAlarms),
    see('Turn on reminders'),
  ],
  'simple-reading-glucose': [askForGlucoseInMmol, ...prompt, press('Type it in'), press('6')],
  'simple-reading': [...prompt, see('Type it in')],
  'simple-reading-keypad': [...prompt, press('Type it in'), pressKeys('132')],
  'simple-reading-mistake': [...prompt, press('Type it in'), pressKeys('13'), press('Continue')],
  'simple-plan-ran-out': [openAsCarmen(), see('I took it'), goOffline, outlivePlan],
  'simple-wrong-clock': [openAsCarmen(), see('I took it'), setClockBack],
  'simple-not-saved': [
    openAsCarmen(),
    see('I took it'),
    fillStorage,
    press('I took it'),
    see('Not saved. Press again.'),
  ],
  'simple-loading': [openAsCarmen(withSilentServer), see('One moment.')],
  'simple-offline': [openAsCarmen(withoutNetwork), see('No connection.')],
  'simple-unlink': [openAsCarmen(), see('I took it'), holdHeader, see('Unlink')],
};
