import { newFamily, openCaregiverPhone } from '../kit';
import { appointmentsOf, calendarEventsOn } from '../visits';

async function phoneWithNewAppointment(family) {
  const phone = await openCaregiverPhone(family, { path: '/appointments' });
  await phone.press('Add an appointment');
  await phone.type('Title', 'Cardiology');
  await phone.type('Place (optional)', 'Health centre');
  await phone.type('Date', '2027-03-12');
  await phone.type('Time', '10:30');
  await phone.press('Increase: Duration');
  await phone.type('Notes (optional)', 'Ask about the dizziness');
  await phone.press('Save');
  return phone;
}

test("with access, an appointment enters the calendar in the relative's time, without its notes", async () => {
  const phone = await phoneWithNewAppointment(await newFamily({ timeZone: 'Europe/Madrid' }));

  await phone.press('Add to calendar');

  expect(await phone.findByText(/^In your calendar/)).toBeOnTheScreen();
  expect(calendarEventsOn(phone)).toEqual([
    {
      title: 'Carmen: Cardiology',
      place: 'Health centre',
      startAt: new Date('2027-03-12T09:30:00Z'),
      endAt: new Date('2027-03-12T10:15:00Z'),
      timeZone: 'Europe/Madrid',
    },
  ]);
});

test('with access refused, the appointment is still saved and the app says why', async () => {
  const family = await newFamily();
  const phone = await phoneWithNewAppointment(family);
  phone.services.calendar.refuse();

  await phone.press('Add to calendar');

  expect(await phone.findByText('No access to your calendar')).toBeOnTheScreen();
  expect(calendarEventsOn(phone)).toEqual([]);
  expect(await appointmentsOf(family)).toMatchObject([{ title: 'Cardiology' }]);
});
