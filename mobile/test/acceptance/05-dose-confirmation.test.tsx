import { moveClocks, newFamily, openCaregiverPhone, openRelativePhone } from '../kit';

test('"I took it" at 09:05 shows on the open Today, and the caregiver gets a push', async () => {
  const family = await newFamily();
  const { server, caregiver } = family;
  await family.addMedication({ times: ['09:00'] });
  await moveClocks(server, '2027-03-01T09:05:00Z');
  const caregiverPhone = await openCaregiverPhone(family);
  const relativePhone = await openRelativePhone(family);
  await caregiverPhone.findByText('Pending');

  await relativePhone.press('I took it');

  expect(await caregiverPhone.findByText('Taken 09:05')).toBeOnTheScreen();
  const [dose] = await family.dosesOn('2027-03-01');
  expect(dose).toMatchObject({ status: 'taken', confirmedAt: '2027-03-01T09:05:00.000Z' });
  await server.settle();
  expect(server.pushSender.sent.filter(({ target }) => target === caregiver.id)).toMatchObject([
    { title: "Taken: Carmen's 09:00 dose", data: { type: 'dose_taken', doseId: dose.id } },
  ]);
});
