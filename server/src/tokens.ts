import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';

import type { Config } from './config.ts';

const PREFIXES = { session: 'cs_', device: 'dv_', challenge: 'ch_' };

/** The prefix tells an unknown phone, which must wipe itself, from an unknown session. */
export function newToken(kind: keyof typeof PREFIXES, secret: Buffer = randomBytes(32)): string {
  return PREFIXES[kind] + secret.toString('base64url');
}

/** A code for a person to type. */
export function randomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

export function isSessionToken(token: string): boolean {
  return token.startsWith(PREFIXES.session);
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** For secrets short enough to try one by one: without the key, a leaked table gives none away. */
export function keyedHash(config: Config, secret: string): Buffer {
  return createHmac('sha256', config.APP_SECRET).update(secret).digest();
}
