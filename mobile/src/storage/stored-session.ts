import type { SecureStore } from '@/device/secure-store';

export type Session =
  | { kind: 'visitor' }
  | { kind: 'caregiver'; token: string }
  | { kind: 'relative'; deviceToken: string };

const TOKEN_KEY = 'token';
const DEVICE_TOKEN_KEY = 'deviceToken';

/** Rejects while the keychain is locked, which says nothing about who uses the phone. */
export async function readSession(secureStore: SecureStore): Promise<Session> {
  const deviceToken = await secureStore.get(DEVICE_TOKEN_KEY);
  if (deviceToken !== null) return { kind: 'relative', deviceToken };
  const token = await secureStore.get(TOKEN_KEY);
  return token === null ? { kind: 'visitor' } : { kind: 'caregiver', token };
}

export async function storeSession(secureStore: SecureStore, session: Session): Promise<void> {
  switch (session.kind) {
    case 'caregiver':
      return secureStore.set(TOKEN_KEY, session.token);
    case 'relative':
      return secureStore.set(DEVICE_TOKEN_KEY, session.deviceToken);
    case 'visitor':
      await secureStore.remove(TOKEN_KEY);
      await secureStore.remove(DEVICE_TOKEN_KEY);
  }
}
