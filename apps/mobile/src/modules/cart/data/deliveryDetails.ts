import { defineStoredValue } from "../../../database/storedValue";
import type { SqlConnection, SqlReader } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";

export const MAX_REFERENCE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;

export interface DeliveryTexts {
  reference: string;
  note: string;
}

/** What the user has entered for the next order. It stays on the device. */
export interface DeliveryDetails extends DeliveryTexts {
  /** null until the user chooses an address. */
  addressId: string | null;
}

const storedDetails = defineStoredValue<DeliveryDetails>("cart.deliveryDetails");

export async function readDeliveryDetails(reader: SqlReader, ownerId: string): Promise<DeliveryDetails> {
  return (await storedDetails.readValue(reader, ownerId)) ?? { addressId: null, reference: "", note: "" };
}

export function updateDeliveryDetails(context: DataContext, changes: Partial<DeliveryDetails>): Promise<void> {
  const { ownerId, writeData } = context;
  return writeData(["deliveryDetails"], async (transaction) => {
    const details = await readDeliveryDetails(transaction, ownerId);
    await storedDetails.writeValue(transaction, ownerId, { ...details, ...changes });
  });
}

/** Empties each text that an order has used. A text that the user has changed since then belongs to the next order. */
export async function clearDeliveryTexts(
  transaction: SqlConnection,
  ownerId: string,
  usedTexts: DeliveryTexts,
): Promise<void> {
  const { addressId, reference, note } = await readDeliveryDetails(transaction, ownerId);
  await storedDetails.writeValue(transaction, ownerId, {
    addressId,
    reference: reference === usedTexts.reference ? "" : reference,
    note: note === usedTexts.note ? "" : note,
  });
}

/** Fills each empty text from texts. */
export async function restoreDeliveryTexts(
  transaction: SqlConnection,
  ownerId: string,
  texts: DeliveryTexts,
): Promise<void> {
  const { addressId, reference, note } = await readDeliveryDetails(transaction, ownerId);
  await storedDetails.writeValue(transaction, ownerId, {
    addressId,
    reference: reference || texts.reference,
    note: note || texts.note,
  });
}
