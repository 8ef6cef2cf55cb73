export function createBackgroundSync() {
  const backgroundSync = {
    isRegistered: false,
    register: async () => {
      backgroundSync.isRegistered = true;
    },
    unregister: async () => {
      backgroundSync.isRegistered = false;
    },
  };
  return backgroundSync;
}
