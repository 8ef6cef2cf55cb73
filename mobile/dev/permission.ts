import type { Permission } from '../src/device/permission';

/** As on a new phone: not yet asked, and the user will say yes. */
export function createPermission() {
  let current: Permission = 'askable';
  let answer: Permission = 'granted';
  return {
    permission: async () => current,
    requestPermission: async () => {
      if (current === 'askable') current = answer;
      return current;
    },
    isGranted: () => current === 'granted',
    /** The user turns it on in Settings. */
    grant: () => {
      current = 'granted';
    },
    forgetAnswer: () => {
      current = 'askable';
    },
    /** The user will say no when asked, or turns it off in Settings if it was on. */
    refuse: () => {
      answer = 'blocked';
      if (current === 'granted') current = 'blocked';
    },
  };
}
