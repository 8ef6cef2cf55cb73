import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether "ñ" is one character or two, so passwords are normalised.

/** Argon2id, which is the library's default. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long with no stored hash, so that the wait doesn't tell who has an account. */
export async function isRightPassword(password: string, storedHash?: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
