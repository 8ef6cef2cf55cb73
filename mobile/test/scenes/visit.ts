import {
  failHealthData,
  goOffline,
  liveUntil,
  onPhone,
  open,
  press,
  see,
  stallHealthData,
  type,
} from './steps.ts';

const list = [open('/appointments'), see('Cardiology')];
const cardiology = [...list, press('Cardiology')];
const refuseCalendar = onPhone(({ calendar }) => calendar.refuse());

export const appointments = {
  appointments: list,
  'appointments-offline': [...list, goOffline],
  'appointments-error': [open('/appointments', { prepare: failHealthData }), see('Try again')],
  'appointments-empty': [open('/appointments', { as: 'beginner' }), see('No appointments yet')],
  appointment: [...cardiology, see('Add to calendar')],
  'appointment-no-calendar': [
    ...cardiology,
    refuseCalendar,
    press('Add to calendar'),
    see('Open Settings'),
  ],
  'appointment-new': [...list, press('Add an appointment'), see('Title')],
  'appointment-edit': [...cardiology, press('Edit'), see('Title')],
  'appointment-delete': [...cardiology, press('Delete appointment'), see('Cancel')],
};

const glucose = [liveUntil('11:30'), open('/readings'), press('Glucose'), see('Average')];
const pressure = [...glucose, press('Blood pressure'), see('Average')];
const newPressure = [...pressure, press('Add a reading')];

export const readings = {
  'readings-glucose': glucose,
  'readings-pressure': pressure,
  'readings-offline': [...pressure, goOffline],
  'readings-loading': [open('/readings', { prepare: stallHealthData }), see('Loading')],
  'readings-error': [open('/readings', { prepare: failHealthData }), see('Try again')],
  'readings-empty': [
    open('/readings', { as: 'beginner' }),
    see('Add one and it will appear here.'),
  ],
  'readings-unit': [...glucose, press('mg/dL'), see('Glucose unit')],
  'readings-earlier': [open('/reading/earlier'), see('1 reading')],
  'reading-new-glucose': [...glucose, press('Add a reading'), see('Save')],
  'reading-mistake': [
    ...newPressure,
    type('Systolic', '80'),
    type('Diastolic', '90'),
    press('Save'),
  ],
  'reading-correct': [...glucose, press('165 mg/dL'), see('Delete reading')],
  'reading-prompts': [open('/reading-prompts'), see('Add a time')],
};

const card = [open('/more'), press('Health card')];
const photo = [...card, press('Take a photo'), press('Take the photo')];
const refuseCamera = onPhone(({ camera }) => camera.refuse());
const summary = [open('/more'), press('Doctor summary'), see('Current medications')];

export const forTheDoctor = {
  summary,
  'summary-share': [...summary, press('Share as PDF'), see('Español')],
  'summary-dates': [...summary, press('Other'), see('Show the summary')],
  'summary-error': [open('/summary', { prepare: failHealthData }), see('Try again')],
  'summary-offline': [
    open('/more'),
    see('Doctor summary'),
    goOffline,
    press('Doctor summary'),
    see("You're offline"),
  ],
  'summary-empty': [open('/summary', { as: 'beginner' }), see('Current medications')],
  'card-empty': [...card, see('Take a photo')],
  'card-no-camera': [...card, refuseCamera, press('Take a photo'), see('Open Settings')],
  'card-camera': [...card, press('Take a photo'), see('Take the photo')],
  card: [...photo, see('Replace photo')],
  'card-large': [...photo, press('View large'), see('Zoom in')],
};
