import type { AppServices } from "../../../platform/AppServices";
import { defineSecureList } from "../../../platform/secureStorage/secureList";

/** The secrets of one visit to the sign-in page (PKCE). */
interface AuthorizationRequest {
  state: string;
  codeVerifier: string;
  /** Milliseconds since the epoch. */
  expiresAt: number;
}

// A mailed verification link returns to the app with its request's state for up to 24 hours.
const LIFETIME_MS = 24 * 60 * 60 * 1000;
// The user may open the sign-in page again while waiting for that mail.
const MAX_REQUEST_COUNT = 10;

const storedRequests = defineSecureList<AuthorizationRequest>("authorizationRequests");

async function readValidRequests({ secureStorage }: AppServices): Promise<AuthorizationRequest[]> {
  return (await storedRequests.readItems(secureStorage)).filter((request) => request.expiresAt > Date.now());
}

export async function createAuthorizationRequest(services: AppServices): Promise<AuthorizationRequest> {
  const { crypto, secureStorage } = services;
  const request = {
    state: crypto.createUuid(),
    codeVerifier: crypto.createUuid() + crypto.createUuid(),
    expiresAt: Date.now() + LIFETIME_MS,
  };
  const requests = [...(await readValidRequests(services)), request];
  await storedRequests.writeItems(secureStorage, requests.slice(-MAX_REQUEST_COUNT));
  return request;
}

export async function findCodeVerifier(services: AppServices, state: string | null): Promise<string | undefined> {
  return (await readValidRequests(services)).find((request) => request.state === state)?.codeVerifier;
}

export function deleteAuthorizationRequests({ secureStorage }: AppServices): Promise<void> {
  return storedRequests.writeItems(secureStorage, []);
}
