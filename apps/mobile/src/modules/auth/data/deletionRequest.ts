import { defineStoredValue } from "../../../database/storedValue";

/** The time, in milliseconds since the epoch, of a DELETE /me whose outcome the device does not know yet. */
export const storedDeletionRequestTime = defineStoredValue<number>("auth.deletionRequestTime");
