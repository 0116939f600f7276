import { createApiClient, isApiError, readBody } from "@luxkontor/api-client";

import type { AppServices } from "../../../platform/AppServices";
import { defineSecureList } from "../../../platform/secureStorage/secureList";

/** A login session that has ended on the device and not yet on the server. */
interface PendingLogout {
  refreshToken: string;
  /** True when a withdrawal of the analytics consent was still queued at sign-out. */
  isConsentWithdrawn: boolean;
}

const storedLogouts = defineSecureList<PendingLogout>("pendingLogouts");

export async function queueLogout({ secureStorage }: AppServices, logout: PendingLogout): Promise<void> {
  await storedLogouts.writeItems(secureStorage, [...(await storedLogouts.readItems(secureStorage)), logout]);
}

async function sendLogout({ apiUrl, network }: AppServices, logout: PendingLogout): Promise<void> {
  // The context's client would send the token of the user who is signed in now.
  const api = createApiClient({ baseUrl: apiUrl, fetch: network.fetch, timeoutMs: network.timeoutMs });
  const body = { refreshToken: logout.refreshToken };
  try {
    if (logout.isConsentWithdrawn) {
      const { accessToken } = await readBody(api.POST("/auth/refresh", { body }));
      await api.PATCH("/me", {
        headers: { Authorization: `Bearer ${accessToken}` },
        body: { analyticsConsent: false },
      });
    }
    await api.POST("/auth/logout", { body });
  } catch (error) {
    if (!isApiError(error) || error.code !== "invalid_refresh_token") throw error;
  }
}

export async function syncPendingLogouts({ services }: { services: AppServices }): Promise<void> {
  const { secureStorage } = services;
  for (const logout of await storedLogouts.readItems(secureStorage)) {
    await sendLogout(services, logout);
    // The list is read again, because another sign-out may have appended to it during the request.
    await storedLogouts.writeItems(secureStorage, (await storedLogouts.readItems(secureStorage)).slice(1));
  }
}
