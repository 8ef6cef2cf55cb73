import type { Clock } from '../src/device/clock';
import type { Reminder } from '../src/device/reminders';
import { createListeners } from './listeners';
import type { NotificationAccessStandIn } from './notifications';

export function createReminders(access: NotificationAccessStandIn, clock: Clock) {
  const taps = createListeners<string>();
  const alarms = new Map<string, Reminder>();
  const droppedIds = new Set<string>();
  const trayIds = new Set<string>();
  const rung: Reminder[] = [];
  let exactAlarms = true;
  let willAllowExactAlarms = true;

  const soonestFirst = () => [...alarms.values()].sort((a, b) => a.at.getTime() - b.at.getTime());

  // Alarms ring with the app closed, so every look catches up with the clock first.
  function ringWhatIsDue() {
    for (const reminder of soonestFirst().filter(({ at }) => at <= clock.now())) {
      alarms.delete(reminder.id);
      if (!access.isGranted()) continue;
      rung.push(reminder);
      trayIds.add(reminder.id);
    }
  }

  function dismiss(id: string) {
    ringWhatIsDue();
    trayIds.delete(id);
  }

  const reminders = {
    exactAlarmsAllowed: async () => exactAlarms,
    requestExactAlarms: async () => (exactAlarms ||= willAllowExactAlarms),
    schedule: async (reminder: Reminder) => {
      if (reminder.at <= clock.now()) return;
      if (alarms.has(reminder.id)) ringWhatIsDue();
      droppedIds.delete(reminder.id);
      alarms.set(reminder.id, reminder);
    },
    scheduledIds: async () => {
      ringWhatIsDue();
      return [...alarms.keys(), ...droppedIds];
    },
    cancel: async (id: string) => {
      ringWhatIsDue();
      droppedIds.delete(id);
      alarms.delete(id);
    },
    displayedIds: async () => {
      ringWhatIsDue();
      return [...trayIds];
    },
    dismiss: async (id: string) => dismiss(id),
    onTapped: taps.subscribe,

    /** Those that will really ring, soonest first. */
    get scheduled() {
      ringWhatIsDue();
      return soonestFirst();
    },
    get rung() {
      ringWhatIsDue();
      return rung;
    },
    tap: (id: string) => {
      dismiss(id);
      taps.emit(id);
    },
    /** Android's force stop: nothing will ring, yet `scheduledIds` still lists everything. */
    dropAlarms: () => {
      ringWhatIsDue();
      for (const id of alarms.keys()) droppedIds.add(id);
      alarms.clear();
    },
    /** As on a new Android phone: off until the app asks. */
    turnOffExactAlarms: () => {
      exactAlarms = false;
    },
    refuseExactAlarms: () => {
      exactAlarms = false;
      willAllowExactAlarms = false;
    },
  };
  // Beside a spread, Babel would read each getter once and keep that value.
  return Object.assign(reminders, access);
}
