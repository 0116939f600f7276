import { getTranslator } from "@luxkontor/i18n";

import { DEVICE_OWNER_ID } from "../../../database/owners";
import { defineStoredValue } from "../../../database/storedValue";
import type { ChannelNames, PushPermission } from "../../../platform/push/PushService";
import type { DataContext } from "../../../runtime/DataContext";
import { readSettings } from "../../settings/data/settings";

export interface PushPermissionState {
  permission: PushPermission;
  /** True when the user has answered the system prompt or has declined the app's offer. */
  wasAsked: boolean;
}

// Android still reports "requestable" after a first refusal, so the app records the question itself.
const storedWasAsked = defineStoredValue<boolean>("push.wasAsked");

export async function readChannelNames(context: DataContext): Promise<ChannelNames> {
  const { t } = getTranslator((await readSettings(context)).language);
  return {
    order_status: t("notifications.kind_order_status"),
    price_update: t("notifications.kind_price_update"),
    news: t("notifications.kind_news"),
  };
}

export async function readPushPermission({ database, services }: DataContext): Promise<PushPermissionState> {
  return {
    permission: await services.push.getPermission(),
    wasAsked: (await storedWasAsked.readValue(database, DEVICE_OWNER_ID)) ?? false,
  };
}

export function markPushPermissionAsked({ writeData }: DataContext): Promise<void> {
  return writeData(["pushPermission"], (transaction) => storedWasAsked.writeValue(transaction, DEVICE_OWNER_ID, true));
}

export async function requestPushPermission(context: DataContext): Promise<void> {
  await context.services.push.requestPermission(await readChannelNames(context));
  await markPushPermissionAsked(context);
  context.requestSync("pushToken");
}
