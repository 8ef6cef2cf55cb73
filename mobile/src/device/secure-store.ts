/** Every call rejects while the keychain is locked. Only `null` means that nothing is stored. */
export interface SecureStore {
  get: (key: string) => Promise<string | null>;
  /** A key holds letters, digits, `.`, `-` and `_`. */
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}
