import { gcm } from '@noble/ciphers/aes.js';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';

import type { Cipher } from '@/lib/services/cipher';

const PBKDF2_ITERATION_COUNT = 210_000;
const KEY_BYTES = 32;
/** Each yield waits for a timer, which can take a whole frame, so the default 10 ms is too short. */
const YIELD_INTERVAL_MS = 50;

export const nobleCipher: Cipher = {
  deriveKey(passphrase, salt) {
    // Keyboards differ in whether they compose accents, and the key must not depend on that.
    return pbkdf2Async(sha256, passphrase.normalize('NFC'), salt, {
      c: PBKDF2_ITERATION_COUNT,
      dkLen: KEY_BYTES,
      asyncTick: YIELD_INTERVAL_MS,
    });
  },

  encrypt(key, iv, plaintext) {
    return gcm(key, iv).encrypt(plaintext);
  },

  decrypt(key, iv, ciphertext) {
    return gcm(key, iv).decrypt(ciphertext);
  },
};
