import { newFamily, openCaregiverPhone } from '../../../test/kit';
import {
  editMetformin,
  medicationsOf,
  openMedications,
  save,
  startMedication,
} from './test/screens';
import { english, spanish } from './test/words';

describe.each([english, spanish])('in $language', (words) => {
  const { language } = words;

  test('a patch is set for every third day', async () => {
    const phone = await startMedication(await newFamily(), 'Patch', '25 µg', language);

    await phone.press(words.everyFewDays);
    await phone.type(words.howManyDays, '3');
    await save(phone);

    expect(await phone.findByText(words.everyThirdDay)).toBeOnTheScreen();
  });

  test('an as-needed medication shows when its last logged dose was taken', async () => {
    const phone = await startMedication(await newFamily(), 'Paracetamol', '1 g', language);
    await phone.press(words.asNeeded);
    await save(phone);

    await phone.press(words.logDose);
    await phone.type(words.timeTaken, '05:30');
    await phone.press(words.saveAsTaken);

    expect(await phone.findByRole('button', { name: words.lastTaken })).toBeOnTheScreen();
  });

  test('a continuation starts tomorrow and ends the old dose today', async () => {
    const family = await newFamily();
    await family.addMedication();
    const phone = await editMetformin(family, language);

    await phone.press(words.continueWith);
    await phone.findByText(words.willEnd);
    await phone.type(words.dose, '500 mg');
    await save(phone);

    expect(await family.dosesOn('2027-03-01', '2027-03-02')).toMatchObject([
      { localDate: '2027-03-01', localTime: '09:00', doseText: '850 mg' },
      { localDate: '2027-03-02', localTime: '09:00', doseText: '500 mg' },
    ]);
  });

  test('a daily medication is split into one dose on Mondays and another on the other days', async () => {
    const family = await newFamily();
    await family.addMedication();
    const phone = await editMetformin(family, language);

    await phone.press(words.daysOfTheWeek);
    await phone.press(words.monday);
    await phone.press(words.otherDays);
    await phone.findByText(words.staysOnMonday);
    await phone.type(words.dose, '500 mg');
    await save(phone);

    await phone.findByText(/^500 mg ·/);
    expect(await medicationsOf(family)).toMatchObject([
      { doseText: '850 mg', weekdays: [1], times: ['09:00'] },
      { doseText: '500 mg', weekdays: [2, 3, 4, 5, 6, 7], times: ['09:00'] },
    ]);
  });

  test('a second entry of one name at one time raises a warning', async () => {
    const family = await newFamily();
    await family.addMedication({ times: ['08:00', '20:00'] });

    const phone = await startMedication(family, ' metformin', '500 mg', language);

    expect(await phone.findByText(words.alreadyDue)).toBeOnTheScreen();
  });

  test('a hold withdraws the doses, and says so', async () => {
    const family = await newFamily();
    await family.addMedication();
    const phone = await openMedications(family, language);

    await phone.press(words.holdEverything);
    await phone.press(words.putOnHold);

    expect(await phone.findByText(words.onHold)).toBeOnTheScreen();
    expect(await family.dosesOn('2027-03-01')).toHaveLength(0);
  });

  test('ending a hold from Today leaves a paused medication paused', async () => {
    const family = await newFamily();
    await family.addMedication();
    await family.addMedication({ name: 'Enalapril', paused: true });
    await family.caregiver.put('/hold', { relativeId: family.relative.id, held: true });
    const phone = await openCaregiverPhone(family, { language });

    await phone.press(words.endHold);
    await phone.press(words.restart);

    expect(await phone.findByText('Metformin')).toBeOnTheScreen();
    expect(phone.queryByText('Enalapril')).toBeNull();
  });

  test('a count in halves becomes the days that are left', async () => {
    const phone = await startMedication(await newFamily(), 'Digoxin', '125 µg', language);

    await phone.press(words.moreOptions);
    await phone.type(words.unitsLeft, '3');
    await phone.type(words.unitsADose, words.half);
    await save(phone);

    expect(await phone.findByText(words.sixDaysLeft)).toBeOnTheScreen();
  });

  test('a count of 10 is 9.5 after a dose of half a unit', async () => {
    const family = await newFamily();
    await family.addMedication({
      name: 'Paracetamol',
      asNeeded: true,
      stockCount: 10,
      unitsPerDose: 0.5,
    });
    family.clock.set('2027-03-01T09:00:00Z');
    const phone = await openMedications(family, language);

    await phone.press(words.logDose);
    await phone.press(words.saveAsTaken);

    expect(await phone.findByText(words.nineAndAHalfLeft)).toBeOnTheScreen();
  });
});
