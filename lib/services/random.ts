export interface RandomService {
  createUuid(): string;
  /** Resolves to cryptographically secure bytes. */
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
}
