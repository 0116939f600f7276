import { isApiError, readBody, type Schemas } from "@luxkontor/api-client";

import { defineStoredValue } from "../../../database/storedValue";
import type { DataContext } from "../../../runtime/DataContext";
import { markAsSynced } from "../../../runtime/firstSync";
import { formatAddress } from "../lib/formatAddress";

export type Address = Schemas["AddressResponse"];
export type AddressFields = Schemas["AddressFields"];

const storedAddresses = defineStoredValue<Address[]>("addresses");

export async function readAddresses({ database, ownerId }: DataContext): Promise<Address[]> {
  return (await storedAddresses.readValue(database, ownerId)) ?? [];
}

export async function syncAddresses(context: DataContext): Promise<void> {
  const { api, ownerId, user, writeData } = context;
  if (!user) return;
  const { items } = await readBody(api.GET("/me/addresses"));
  await writeData(["addresses"], (transaction) => storedAddresses.writeValue(transaction, ownerId, items));
  await markAsSynced(context, "addresses");
}

/** Returns an identical address instead of adding it twice, so a retry after a lost response is safe. */
export async function createAddress(context: DataContext, fields: AddressFields): Promise<Address> {
  await context.runSync("addresses");
  const identicalAddress = (await readAddresses(context)).find(
    (address) => address.label === fields.label && formatAddress(address) === formatAddress(fields),
  );
  if (identicalAddress) return identicalAddress;

  const address = await readBody(context.api.POST("/me/addresses", { body: fields }));
  await context.runSync("addresses");
  return address;
}

export async function updateAddress(context: DataContext, id: string, fields: AddressFields): Promise<Address> {
  const address = await readBody(context.api.PUT("/me/addresses/{id}", { params: { path: { id } }, body: fields }));
  await context.runSync("addresses");
  return address;
}

/** Also succeeds for an address that a colleague has already deleted. */
export async function deleteAddress(context: DataContext, id: string): Promise<void> {
  try {
    await context.api.DELETE("/me/addresses/{id}", { params: { path: { id } } });
  } catch (error) {
    if (!isApiError(error) || error.code !== "not_found") throw error;
  }
  await context.runSync("addresses");
}
