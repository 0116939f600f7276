import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from "expo-crypto";

import type { CryptoService } from "./CryptoService";

export const expoCryptoService: CryptoService = {
  createUuid: () => randomUUID(),
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
};
