import { DEVICE_OWNER_ID } from "../../../database/owners";
import { defineStoredValue } from "../../../database/storedValue";
import type { DataContext } from "../../../runtime/DataContext";

const storedInstallationId = defineStoredValue<string>("push.installationId");

/** Returns the random ID by which the server tells this installation from the user's other devices. */
export function getInstallationId({ services, writeData }: DataContext): Promise<string> {
  return writeData([], async (transaction) => {
    const storedId = await storedInstallationId.readValue(transaction, DEVICE_OWNER_ID);
    if (storedId) return storedId;
    const installationId = services.crypto.createUuid();
    await storedInstallationId.writeValue(transaction, DEVICE_OWNER_ID, installationId);
    return installationId;
  });
}
