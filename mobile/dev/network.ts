import { createListeners } from './listeners';

export function createNetwork() {
  const changes = createListeners<boolean>();

  function change(online: boolean) {
    network.online = online;
    changes.emit(online);
  }

  const network = {
    online: true,
    isOnline: async (): Promise<boolean> => network.online,
    onChange: changes.subscribe,
    /** Airplane mode: requests fail and open sockets close too. */
    goOffline: () => change(false),
    goOnline: () => change(true),
  };
  return network;
}
