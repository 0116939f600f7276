import { readBody, type Schemas } from "@luxkontor/api-client";

import { defineStoredValue } from "../../../database/storedValue";
import type { DataContext } from "../../../runtime/DataContext";

export type Address = Schemas["AddressResponse"];

const storedAddresses = defineStoredValue<Address[]>("addresses");

export async function readAddresses({ database, ownerId }: DataContext): Promise<Address[]> {
  return (await storedAddresses.readValue(database, ownerId)) ?? [];
}

export async function syncAddresses({ api, ownerId, user, writeData }: DataContext): Promise<void> {
  if (!user) return;
  const { items } = await readBody(api.GET("/me/addresses"));
  await writeData(["addresses"], (transaction) => storedAddresses.writeValue(transaction, ownerId, items));
}
