import NativeEnvironment from 'jest-expo/src/preset/nativeEnvironment.js';

/** The phone presets stub the network. This opens a door to Node's own, and to the real server. */
export default class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outsideJest = {
      fetch,
      WebSocket,
      AbortController,
      importFromServer: (file) => import(new URL(`../../../server/${file}`, import.meta.url).href),
    };
  }
}
