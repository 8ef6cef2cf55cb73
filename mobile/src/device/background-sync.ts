import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { crashReports } from './crash-reports';

export interface BackgroundSync {
  /** Lets the system and silent pushes wake the app to sync. Safe to repeat. */
  register: () => Promise<void>;
  unregister: () => Promise<void>;
}

const PERIODIC_TASK = 'periodic-sync';
const SILENT_PUSH_TASK = 'silent-push-sync';
const SHORTEST_INTERVAL_MIN = 15;

/** Call it as the entry module loads: the system runs these tasks without mounting the app. */
export function defineBackgroundSync(sync: () => Promise<unknown>) {
  async function succeeds() {
    try {
      await sync();
      return true;
    } catch (error) {
      crashReports.reportError(error);
      return false;
    }
  }

  defineTask(PERIODIC_TASK, async () => {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    return (await succeeds()) ? Success : Failed;
  });
  defineTask(SILENT_PUSH_TASK, async () => {
    const { NewData, Failed } = Notifications.BackgroundNotificationTaskResult;
    return (await succeeds()) ? NewData : Failed;
  });
}

export const backgroundSync: BackgroundSync = {
  register: async () => {
    await Notifications.registerTaskAsync(SILENT_PUSH_TASK);
    await BackgroundTask.registerTaskAsync(PERIODIC_TASK, {
      minimumInterval: SHORTEST_INTERVAL_MIN,
    });
  },
  unregister: async () => {
    await BackgroundTask.unregisterTaskAsync(PERIODIC_TASK);
    if (await isTaskRegisteredAsync(SILENT_PUSH_TASK)) {
      await Notifications.unregisterTaskAsync(SILENT_PUSH_TASK);
    }
  },
};
