import type { SecureStore } from '../src/device/secure-store';

/** Not secure at all: it lets the preview stay signed in across a reload. */
export function createBrowserSecureStore(storageKey: string): SecureStore {
  return {
    get: async (key) => localStorage.getItem(`${storageKey}.${key}`),
    set: async (key, value) => localStorage.setItem(`${storageKey}.${key}`, value),
    remove: async (key) => localStorage.removeItem(`${storageKey}.${key}`),
  };
}
