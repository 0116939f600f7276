import type { NavigationContainerRef } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

import type { RootStackParamList } from "../../../navigation/routes";
import type { Order } from "../../orders/data/orders";
import { useOrder } from "../../orders/hooks/useOrders";

/** Returns the order of the OrderConfirmation screen, or null while another screen has the focus. */
export function useConfirmationScreenOrder(navigation: NavigationContainerRef<RootStackParamList>): Order | null {
  const subscribeToState = useCallback(
    (listener: () => void) => navigation.addListener("state", listener),
    [navigation],
  );
  const orderId = useSyncExternalStore(subscribeToState, () => {
    const route = navigation.isReady() ? navigation.getCurrentRoute() : undefined;
    return route?.name === "OrderConfirmation" ? route.params.orderId : "";
  });
  return useOrder(orderId).data ?? null;
}
