import {
  failHealthData,
  goOffline,
  holdEverything,
  liveUntil,
  neverAsked,
  open,
  phoneReports,
  press,
  see,
  stallHealthData,
  type,
  waitUntil,
} from './steps.ts';

const midday = [liveUntil('11:30'), open('/today'), see('Cardiology')];
const missedOne = [liveUntil('13:52'), waitUntil('15:10'), open('/today'), see('Cardiology')];
const missedTwo = [waitUntil('09:10'), open('/today')];
const troubles = [
  phoneReports({ exactAlarmsAllowed: false, utcOffsetMin: 0 }),
  waitUntil('09:10', 1),
];

export const today = {
  'today-all-well': [...midday, see('All is well so far')],
  'today-due': [waitUntil('08:02'), open('/today'), see('Cardiology')],
  'today-missed': [...missedOne, see('Mark as taken')],
  'today-many-troubles': [...troubles, open('/today', { prepare: neverAsked }), see('Eye doctor')],
  'today-on-hold': [holdEverything, open('/today'), see('Medications are on hold')],
  'today-day-before': [...midday, press('Day before'), see('Back to today')],
  'today-offline': [...midday, goOffline],
  'today-loading': [open('/today', { prepare: stallHealthData }), see('Loading')],
  'today-error': [open('/today', { prepare: failHealthData }), see('Try again')],
  'today-empty': [open('/today', { as: 'beginner' }), see('Add a first medication')],
  'today-no-relative': [open('/today', { as: 'withoutRelative' }), see('Add a relative')],
  'today-locked': [open('/today', { as: 'withoutConsent' }), see('Review consent')],
  'today-switch-relative': [...midday, press('Carmen'), see('Add a relative')],
  'dose-mark-one': [...missedOne, press('Mark as taken'), see('Save as taken')],
  'dose-mark-several': [...missedTwo, press('Mark as taken'), see('Which were taken?')],
  'dose-missed': [...missedOne, press('Furosemide'), see('Skip this dose')],
  'dose-taken': [...midday, press('Enalapril'), see("It wasn't taken")],
  'dose-skip': [...midday, press('Furosemide'), press('Skip this dose'), see('Skip dose')],
};

const list = [liveUntil('11:30'), open('/medications'), see('Metformin')];
const form = [...list, press('Add a medication')];
const metformin = [...list, press('Metformin')];
const furosemide = [...list, press('Furosemide')];

export const medications = {
  medications: list,
  'medications-offline': [...list, goOffline],
  'medications-loading': [open('/medications', { prepare: stallHealthData }), see('Loading')],
  'medications-error': [open('/medications', { prepare: failHealthData }), see('Try again')],
  'medications-empty': [open('/medications', { as: 'beginner' }), see('No medications yet')],
  'medications-log-dose': [...list, press('Log a dose'), see('Save as taken')],
  'medications-hold': [...list, press('Hold everything'), see('Put on hold')],
  'medication-new': [...form, see('How often')],
  'medication-suggestions': [...form, type('Name', 'hydrochl'), see('Hydrochlorothiazide')],
  'medication-mistakes': [...form, press('Every few days'), press('More options'), press('Save')],
  'medication-same-time': [...form, type('Name', 'Metformin'), type('Dose', '500 mg')],
  'medication-edit': [...furosemide, see('Which days')],
  'medication-continue': [...metformin, press('Continue with another dose'), see('Name')],
  'medication-other-days': [...furosemide, press('Another dose on the other days'), see('Name')],
  'medication-delete': [...metformin, press('Delete medication'), see('Cancel')],
};
