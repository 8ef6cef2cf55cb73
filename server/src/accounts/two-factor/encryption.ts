import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import type { Config } from '../../config.ts';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Each account has its own key, so a secret copied to another's row can't be read. */
function keyFor(config: Config, caregiverId: string): Buffer {
  return Buffer.from(
    hkdfSync('sha256', config.APP_SECRET, caregiverId, 'authenticator', KEY_BYTES),
  );
}

export function encryptSecret(config: Config, caregiverId: string, secret: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyFor(config, caregiverId), nonce);
  return Buffer.concat([nonce, cipher.update(secret), cipher.final(), cipher.getAuthTag()]);
}

export function decryptSecret(config: Config, caregiverId: string, stored: Buffer): string {
  const nonce = stored.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv(CIPHER, keyFor(config, caregiverId), nonce);
  decipher.setAuthTag(stored.subarray(-TAG_BYTES));
  const encrypted = stored.subarray(NONCE_BYTES, -TAG_BYTES);
  return Buffer.concat([decipher.update(encrypted), decipher.final()]).toString();
}
