import { StackActions } from "@react-navigation/native";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import type { PushData } from "../../../platform/push/PushService";
import { logUnexpectedError } from "../../../runtime/logUnexpectedError";
import { useDataContext } from "../../../runtime/useRuntime";
import { isOrderUnknown, markNotificationOpened } from "../data/openedNotification";
import { getOrderId } from "../lib/getOrderId";

/** Returns a function that opens a notification's order, or else the inbox. It never waits for the network. */
export function useOpenNotification(): (data: PushData | null) => void {
  const navigation = useAppNavigation();
  const context = useDataContext();
  const openInbox = (): void => navigation.navigate("Notifications", undefined, { pop: true });

  async function openOrder(orderId: string): Promise<void> {
    navigation.navigate("Order", { orderId }, { pop: true });
    if (!context.user) {
      navigation.navigate("SignIn", { reason: "order" });
    } else if (await isOrderUnknown(context, orderId)) {
      const isStillOpen = navigation.getState().routes.at(-1)?.name === "Order";
      if (isStillOpen) navigation.dispatch(StackActions.popTo("Notifications"));
    }
  }

  return (data) => {
    if (!data || (context.user && context.user.id !== data.userId)) return openInbox();
    markNotificationOpened(context, data).catch(logUnexpectedError);
    const orderId = getOrderId(data);
    if (orderId) openOrder(orderId).catch(logUnexpectedError);
    else openInbox();
  };
}
