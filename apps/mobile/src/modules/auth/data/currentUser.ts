import type { TokenStore } from "@luxkontor/api-client";

import { DEVICE_OWNER_ID } from "../../../database/owners";
import { defineStoredValue } from "../../../database/storedValue";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import { type AppRuntime, getCurrentContext } from "../../../runtime/AppRuntime";
import type { User } from "../../../runtime/DataContext";
import { createDataContext } from "./createDataContext";
import { deleteTokens, readTokens, writeTokens } from "./tokens";

const storedUser = defineStoredValue<User | null>("auth.user");

function createTokenStore(runtime: AppRuntime, userId: string): TokenStore {
  const { secureStorage } = runtime.services;
  return {
    readTokens: () => readTokens(secureStorage, userId),
    writeTokens: (tokens) => writeTokens(secureStorage, userId, tokens),
    // The user's rows and queued changes stay, and reappear when the same user signs in again.
    async onSessionExpired() {
      if (getCurrentContext(runtime).ownerId !== userId) return;
      await switchUser(runtime, null);
      await deleteTokens(secureStorage, userId);
      runtime.store.setState({ isSessionExpired: true });
    },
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

/** Stores a newer profile of the current user. */
export async function updateCurrentUser(runtime: Pick<AppRuntime, "store">, user: User): Promise<void> {
  const context = getCurrentContext(runtime);
  if (context.ownerId !== user.id || JSON.stringify(context.user) === JSON.stringify(user)) return;
  await context.writeData(["account"], (transaction) => storedUser.writeValue(transaction, DEVICE_OWNER_ID, user));
  runtime.store.setState((state) =>
    state.context?.ownerId === user.id ? { context: { ...state.context, user } } : {},
  );
}
