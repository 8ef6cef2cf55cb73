import { newFamily, stopServers } from '../../../../test/server';
import { createServices, startRun } from '../../../../test/services';
import { doseOnOffer } from '../plan/dose-on-offer';
import { tapOn } from '../plan/with-outbox';
import { linkedPhoneOf } from '../sync/linked-phone';
import { readOutbox } from '../sync/outbox';
import { readCurrentPlan } from '../sync/phone-state';

afterEach(stopServers);

/** The relative's phone with its real storage, sync and reminders, and no screen. */
export async function headlessPhone({ server, relativePhone }, settings = {}) {
  const services = await createServices(server, { deviceToken: relativePhone.token, ...settings });
  services.reminders.grant();
  const deliver = services.server.fetch;
  const now = () => services.clock.now().toISOString();
  let run = startRun(services);

  const phone = {
    services,
    sync: () => linkedPhoneOf(run.services).sync(),
    outbox: () => readOutbox(services.database),
    plan: () => readCurrentPlan(services.database),
    offer: async () => doseOnOffer((await phone.plan()).doses, now()),
    /** Presses "I took it". The sync that this starts is left running. */
    async tap() {
      const plan = await phone.plan();
      const tap = tapOn(doseOnOffer(plan.doses, now()).dose, plan, now());
      await linkedPhoneOf(run.services).record(tap);
      return tap;
    },
    tapAndSync: () => phone.tap().then(phone.sync),
    restart() {
      run.kill();
      run = startRun(services);
    },
    /** `handle(path, pass)` answers each request, and `pass(origin?)` sends it on to the server. */
    intercept(handle) {
      services.server.fetch = (url, request) => {
        const path = url.replace(server.url, '');
        return handle(path, (origin = server.url) => deliver(origin + path, request));
      };
    },
    stopIntercepting: () => phone.intercept((_path, pass) => pass()),
  };
  return phone;
}

/** Monday at 06:00 in UTC. The phone holds a plan with Metformin at 09:00, unless told otherwise. */
export async function syncedPhone(medicationFields = {}, settings = {}) {
  const family = await newFamily();
  const medication = await family.addMedication(medicationFields);
  const phone = await headlessPhone(family, settings);
  await phone.sync();
  const edit = (fields) =>
    family.caregiver.put(`/medications/${medication.id}`, { ...medication, ...fields });
  const { network, reminders } = phone.services;
  return { ...family, phone, network, reminders, edit };
}

export const answer = (status, body) => ({
  status,
  headers: new Map(),
  text: async () => JSON.stringify(body),
});
