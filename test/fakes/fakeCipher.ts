import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { nobleCipher } from '@/lib/backup/nobleCipher';
import type { Cipher } from '@/lib/services/cipher';

/**
 * Derives its key in one iteration, so it is instant and cannot open a real backup. It keeps
 * AES-GCM, so a wrong key or an altered byte is rejected exactly as in the app.
 */
export function createFakeCipher(): Cipher {
  return {
    ...nobleCipher,
    async deriveKey(passphrase, salt) {
      return pbkdf2(sha256, passphrase.normalize('NFC'), salt, { c: 1, dkLen: 32 });
    },
  };
}
