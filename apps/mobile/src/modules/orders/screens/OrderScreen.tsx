import { useEffect } from "react";

import type { ScreenProps } from "../../../navigation/routes";
import { OrderPane } from "../components/OrderPane";
import { useOrder } from "../hooks/useOrders";

export function OrderScreen({ navigation, route }: ScreenProps<"Order">) {
  const { orderId } = route.params;
  const orderNumber = useOrder(orderId).data?.number;

  useEffect(() => {
    if (orderNumber) navigation.setOptions({ title: orderNumber });
  }, [navigation, orderNumber]);

  return <OrderPane orderId={orderId} />;
}
