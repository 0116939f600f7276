import { useEffect } from "react";

import type { ScreenProps } from "../../../navigation/routes";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { OrderPane } from "../components/OrderPane";
import { SignInPrompt } from "../components/SignInPrompt";
import { useOrder } from "../hooks/useOrders";

export function OrderScreen({ navigation, route }: ScreenProps<"Order">) {
  const { orderId } = route.params;
  const user = useCurrentUser();
  const orderNumber = useOrder(orderId).data?.number;

  useEffect(() => {
    if (orderNumber) navigation.setOptions({ title: orderNumber });
  }, [navigation, orderNumber]);

  return user ? <OrderPane orderId={orderId} /> : <SignInPrompt />;
}
