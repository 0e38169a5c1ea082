export interface Cipher {
  deriveKey(passphrase: string, salt: Uint8Array): Promise<Uint8Array>;
  /** Returns the ciphertext followed by its authentication tag. */
  encrypt(key: Uint8Array, iv: Uint8Array, plaintext: Uint8Array): Uint8Array;
  /** Throws when the authentication tag does not match. */
  decrypt(key: Uint8Array, iv: Uint8Array, ciphertext: Uint8Array): Uint8Array;
}
