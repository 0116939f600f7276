export interface CryptoService {
  /** Returns a random version 4 UUID. */
  createUuid(): string;
  /** Returns the SHA-256 digest of text in Base64. */
  computeSha256(text: string): Promise<string>;
}
