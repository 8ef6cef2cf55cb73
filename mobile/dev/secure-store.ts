export function createSecureStore() {
  const values = new Map<string, string>();
  let locked = false;

  function keychain(key: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('A phone would refuse this key.');
    if (locked) throw new Error('The keychain is locked.');
    return values;
  }

  return {
    values,
    get: async (key: string) => keychain(key).get(key) ?? null,
    set: async (key: string, value: string) => void keychain(key).set(key, value),
    remove: async (key: string) => void keychain(key).delete(key),
    lock: () => {
      locked = true;
    },
    unlock: () => {
      locked = false;
    },
  };
}
