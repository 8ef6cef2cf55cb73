import { moveClocks, newFamily, openCaregiverPhone } from '../kit';

test('with no tap by 10:01, the 09:00 dose is missed and the caregiver is alerted', async () => {
  const family = await newFamily();
  const { server, caregiver } = family;
  await family.addMedication({ times: ['09:00'], missedAfterMin: 60 });
  await moveClocks(server, '2027-03-01T09:59:00Z');
  const phone = await openCaregiverPhone(family);
  await phone.findByText('Pending');

  await moveClocks(server, '2027-03-01T10:01:00Z');

  expect(await phone.findByText('Missed')).toBeOnTheScreen();
  expect(phone.getByRole('alert', { name: /09:00 dose not confirmed/ })).toBeOnTheScreen();
  expect(server.pushSender.sent.filter(({ target }) => target === caregiver.id)).toMatchObject([
    { title: "Missed: Carmen's 09:00 dose", data: { type: 'dose_missed' } },
  ]);
});
