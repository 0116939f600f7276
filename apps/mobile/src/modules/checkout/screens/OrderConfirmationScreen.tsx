import type { ScreenProps } from "../../../navigation/routes";
import { OrderPane } from "../../orders/components/OrderPane";
import { OrderConfirmation } from "../components/OrderConfirmation";

export function OrderConfirmationScreen({ route }: ScreenProps<"OrderConfirmation">) {
  return <OrderPane orderId={route.params.orderId} component={OrderConfirmation} />;
}
