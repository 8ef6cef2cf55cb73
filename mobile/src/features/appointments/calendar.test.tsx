import { act, waitFor } from '@testing-library/react-native';

import { newFamily, openCaregiverPhone } from '../../../test/kit';
import { addAppointment, calendarEventsOn } from '../../../test/visits';

async function openAppointment() {
  const family = await newFamily({ timeZone: 'Europe/Madrid' });
  const appointment = await addAppointment(family);
  const phone = await openCaregiverPhone(family, { path: '/appointments' });
  await phone.press(/Cardiology/);
  return { family, appointment, phone };
}

async function appointmentInCalendar() {
  const opened = await openAppointment();
  await opened.phone.press('Add to calendar');
  await opened.phone.findByText(/^In your calendar/);
  return opened;
}

test('added twice and then edited, it is one event, updated, with a time zone', async () => {
  const { phone } = await appointmentInCalendar();

  await phone.press('Add to calendar again');
  await phone.press('Edit');
  await phone.type('Time', '16:00');
  await phone.press('Save');

  await waitFor(() =>
    expect(calendarEventsOn(phone)).toMatchObject([
      { startAt: new Date('2027-03-12T15:00:00Z'), timeZone: 'Europe/Madrid' },
    ]),
  );
});

test('deleting the appointment removes its event', async () => {
  const { phone } = await appointmentInCalendar();

  await phone.press('Delete appointment');
  await phone.press('Delete');

  expect(await phone.findByText('No appointments yet')).toBeOnTheScreen();
  await waitFor(() => expect(calendarEventsOn(phone)).toEqual([]));
});

test("another caregiver's edit reaches the event while the app is open", async () => {
  const { family, appointment, phone } = await appointmentInCalendar();
  const sibling = await family.addSibling();

  await sibling.put(`/appointments/${appointment.id}`, { ...appointment, place: 'Room 4' });

  await waitFor(() => expect(calendarEventsOn(phone)).toMatchObject([{ place: 'Room 4' }]));
});

test('an event goes at the next opening if another caregiver deleted its appointment', async () => {
  const { family, appointment, phone } = await appointmentInCalendar();
  const sibling = await family.addSibling();
  await phone.kill();
  await sibling.delete(`/appointments/${appointment.id}`);

  await phone.reopen('/more');

  await waitFor(() => expect(calendarEventsOn(phone)).toEqual([]));
});

test("an edit doesn't bring back an event that was removed in the calendar", async () => {
  const { phone } = await appointmentInCalendar();
  phone.services.calendar.events.clear();

  await phone.press('Edit');
  await phone.type('Title', 'Dentist');
  await phone.press('Save');

  expect(await phone.findByRole('button', { name: 'Add to calendar' })).toBeOnTheScreen();
  expect(calendarEventsOn(phone)).toEqual([]);
});

test('when access is taken away later, the appointment says so and leads to Settings', async () => {
  const { phone } = await appointmentInCalendar();
  phone.services.calendar.refuse();

  await act(phone.services.appState.comeToForeground);
  await phone.press('Open Settings');

  expect(phone.getByText('No access to your calendar')).toBeOnTheScreen();
  expect(phone.services.links.timesSettingsOpened).toBe(1);
});

test('a phone with no calendar says so', async () => {
  const { phone } = await openAppointment();
  phone.services.calendar.removeCalendars();

  await phone.press('Add to calendar');

  expect(await phone.findByText(/^This phone has no calendar to add to/)).toBeOnTheScreen();
});
