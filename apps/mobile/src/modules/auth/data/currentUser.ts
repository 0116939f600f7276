import type { ApiError, TokenStore } from "@luxkontor/api-client";

import { deleteOwnerRows, DEVICE_OWNER_ID } from "../../../database/owners";
import { defineStoredValue } from "../../../database/storedValue";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import { type AppRuntime, getCurrentContext, type SessionEndReason } from "../../../runtime/AppRuntime";
import type { User } from "../../../runtime/DataContext";
import { createDataContext } from "./createDataContext";
import { deleteTokens, readTokens, writeTokens } from "./tokens";

const storedUser = defineStoredValue<User | null>("auth.user");

function getSessionEndReason(error: ApiError): SessionEndReason {
  const details = error.details as { isAccountDeleted: boolean } | undefined;
  return details?.isAccountDeleted ? "deleted" : "expired";
}

function createTokenStore(runtime: AppRuntime, userId: string): TokenStore {
  const { secureStorage } = runtime.services;
  return {
    readTokens: () => readTokens(secureStorage, userId),
    writeTokens: (tokens) => writeTokens(secureStorage, userId, tokens),
    onSessionExpired: (error) => handleRevokedSession(runtime, userId, getSessionEndReason(error)),
  };
}

function activateUser(runtime: AppRuntime, user: User | null): void {
  const tokenStore = user ? createTokenStore(runtime, user.id) : undefined;
  runtime.store.setState({ context: createDataContext(runtime, user, tokenStore) });
}

export async function restoreCurrentUser(runtime: AppRuntime): Promise<void> {
  activateUser(runtime, await storedUser.readValue(runtime.database, DEVICE_OWNER_ID));
}

/** Makes user, or the guest, the current owner. moveData runs in the same transaction as the switch. */
export async function switchUser(
  runtime: AppRuntime,
  user: User | null,
  moveData?: (transaction: SqlConnection) => Promise<void>,
): Promise<void> {
  const previousContext = getCurrentContext(runtime);
  previousContext.closeContext();
  try {
    await runtime.database.runTransaction(async (transaction) => {
      await moveData?.(transaction);
      await storedUser.writeValue(transaction, DEVICE_OWNER_ID, user);
    });
  } catch (error) {
    activateUser(runtime, previousContext.user);
    throw error;
  }
  runtime.queryClient.removeQueries({ queryKey: [previousContext.ownerId] });
  activateUser(runtime, user);
}

/** Returns to the guest. After an expiry, the user's rows and queued changes stay for that user's next sign-in. */
export async function endUserSession(runtime: AppRuntime, reason: SessionEndReason): Promise<void> {
  const { ownerId, services } = getCurrentContext(runtime);
  await switchUser(runtime, null, async (transaction) => {
    if (reason !== "expired") await deleteOwnerRows(transaction, ownerId);
  });
  runtime.store.setState({ sessionEndReason: reason });
  await Promise.all([deleteTokens(services.secureStorage, ownerId), services.files.deleteDirectory("exports")]);
}

/** Ends the session of userId after the server has ended it. Of several concurrent calls, only the first acts. */
export function handleRevokedSession(runtime: AppRuntime, userId: string, reason: SessionEndReason): Promise<void> {
  return runtime.sessionMutex.runExclusive(async () => {
    if (getCurrentContext(runtime).ownerId === userId) await endUserSession(runtime, reason);
  });
}

/** Stores a newer profile of the current user. */
export async function updateCurrentUser(runtime: Pick<AppRuntime, "store">, user: User): Promise<void> {
  const context = getCurrentContext(runtime);
  if (context.ownerId !== user.id || JSON.stringify(context.user) === JSON.stringify(user)) return;
  await context.writeData(["account"], (transaction) => storedUser.writeValue(transaction, DEVICE_OWNER_ID, user));
  runtime.store.setState((state) =>
    state.context?.ownerId === user.id ? { context: { ...state.context, user } } : {},
  );
}
