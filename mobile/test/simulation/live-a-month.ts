import { DAY, MINUTE, shifted } from '@companion/core/durations';

import { headlessPhone } from '@/features/simple-mode/test/headless-phone';

import { newFamily } from '../server';
import { caregiverActions, MEDICATIONS } from './caregivers';
import { createDice } from './dice';
import { startFaults } from './faults';

/** The clocks change on 14 March in New York, and on 28 March in Europe. */
const START = '2027-03-10T05:00:00.000Z';
const END = shifted(START, 30 * DAY);

export async function liveAMonth(seed) {
  const world = await createWorld(seed);
  const faults = await startFaults(world);
  try {
    while (world.family.clock.now() < END) await liveAWhile(world, faults);
  } finally {
    await faults.stop();
  }
  await letAllSettle(world);
  return world;
}

async function createWorld(seed) {
  const family = await newFamily({ now: START, timeZone: 'Europe/Madrid' });
  const caregivers = [family.caregiver, await family.addSibling()];
  for (const medication of MEDICATIONS) await family.addMedication(medication);
  const phone = await headlessPhone(family);
  await phone.sync();

  const diary = {
    /** By dose, less those that a caregiver has undone. */
    taps: new Map(),
    offeredAgain: [],
    note(event) {
      if (process.env.TRACE) process.stdout.write(`${family.clock.now()} ${event}\n`);
    },
  };
  return { family, caregivers, phone, diary, dice: createDice(seed) };
}

async function liveAWhile(world, faults) {
  const { family, phone, dice } = world;
  const { network, clock } = phone.services;
  family.clock.set(await nextMoment(world));

  if (dice.chance(0.8)) await faults.runMinuteJob();
  if (dice.chance(0.5)) clock.moveTo(family.clock.now());
  if (dice.chance(0.1)) await dice.pick(Object.values(faults.mishaps))();
  if (dice.chance(0.4)) await dice.pick(Object.values(caregiverActions(world)))();
  if (dice.chance(0.4)) network.goOnline();
  if (dice.chance(0.5)) await faults.sync();
  while ((await lookAtScreen(world)) && dice.chance(0.65)) await tap(world, faults);
}

/** Most happens around a dose's time, so that is where time is spent. */
async function nextMoment({ family, phone, dice }) {
  const soon = shifted(family.clock.now(), dice.between(5, 240) * MINUTE);
  const next = (await phone.plan()).doses.find(({ scheduledAt }) => scheduledAt > soon);
  if (!next || dice.chance(0.4)) return soon;
  const nearIt = shifted(next.scheduledAt, dice.between(-60, 60) * MINUTE);
  return nearIt > soon ? nearIt : soon;
}

async function lookAtScreen({ phone, diary }) {
  const offer = await phone.offer();
  if (!offer) return false;

  const { id, name, localDate } = offer.dose;
  const { times } = MEDICATIONS.find((medication) => medication.name === name);
  const takenThatDay = [...diary.taps.values()].filter(
    ({ dose }) => dose.name === name && dose.localDate === localDate,
  );
  if (diary.taps.has(id) || takenThatDay.length >= times.length) diary.offeredAgain.push(offer);
  return true;
}

async function tap({ phone, diary }, faults) {
  const made = await phone.tap();
  diary.taps.set(made.dose.id, made);
  await faults.sync();
  const states = (await phone.outbox()).map(({ state }) => state);
  diary.note(`Tap on ${JSON.stringify(made.dose)}, leaving an outbox of [${states}]`);
}

async function letAllSettle({ family, phone }) {
  phone.stopIntercepting();
  phone.services.network.goOnline();
  await phone.sync();
  await family.clock.advanceTo(family.clock.now());
}
