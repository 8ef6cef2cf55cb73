import { hash, verify } from '@node-rs/argon2';

import { hashInTurn } from './hashing-turns.ts';

// Keyboards differ in whether "ñ" is one character or two, so passwords are normalised.

/** Argon2id, which is the library's default. */
export function hashPassword(asker: string, password: string): Promise<string> {
  return hashInTurn(asker, () => hash(password.normalize('NFKC')));
}

/** Takes as long with no stored hash, so that the wait doesn't tell who has an account. */
export async function isRightPassword(
  asker: string,
  password: string,
  storedHash?: string,
): Promise<boolean> {
  if (storedHash) return hashInTurn(asker, () => verify(storedHash, password.normalize('NFKC')));
  await hashPassword(asker, password);
  return false;
}
