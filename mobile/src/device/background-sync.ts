export interface BackgroundSync {
  /** Lets the system and silent pushes wake the app to sync. Safe to repeat. */
  register: () => Promise<void>;
  unregister: () => Promise<void>;
}
