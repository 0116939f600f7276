import { useTranslation } from "@luxkontor/i18n";
import { Notice } from "@luxkontor/ui";
import Clock from "lucide-react-native/icons/clock";
import Info from "lucide-react-native/icons/info";

import type { Order } from "../data/orders";
import { getPaymentDeadline, isCancelledUnpaid } from "../lib/paymentState";

export function PaymentNotice({ order }: { order: Order }) {
  const { t, formatTime } = useTranslation();
  if (isCancelledUnpaid(order)) return <Notice icon={Info} message={t("orders.cancelledUnpaid")} />;
  if (order.status !== "pending_payment") return null;
  const time = formatTime(getPaymentDeadline(order));
  return <Notice tone="warning" icon={Clock} message={t("checkout.paymentPendingMessage", { time })} />;
}
