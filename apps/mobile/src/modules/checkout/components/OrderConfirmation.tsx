import { useTranslation } from "@luxkontor/i18n";
import { Button, Heading, Icon, Notice, Screen, ScrollContent, Text, TONE_COLORS, YStack } from "@luxkontor/ui";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import { useEffect } from "react";

import { useAppNavigation, useOpenTab } from "../../../navigation/useAppNavigation";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { OrderFacts } from "../../orders/components/OrderFacts";
import { PayButton } from "../../orders/components/PayButton";
import { STATUS_APPEARANCE } from "../../orders/components/statusAppearance";
import type { Order } from "../../orders/data/orders";
import { useOpenPaymentPage, usePaymentPolling } from "../../orders/hooks/usePayment";
import { getOrderTotals } from "../../orders/lib/getOrderTotals";
import { getPaymentDeadline, isCancelledUnpaid } from "../../orders/lib/paymentState";
import { TotalsCard } from "../../pricing/components/TotalsCard";

const APPEARANCES = {
  placed: { tone: "success", icon: Check },
  paymentPending: STATUS_APPEARANCE.pending_payment,
  paymentFailed: STATUS_APPEARANCE.cancelled,
  cancelled: STATUS_APPEARANCE.cancelled,
} as const;

function getConfirmationState(order: Order): keyof typeof APPEARANCES {
  if (order.status === "pending_payment") return "paymentPending";
  if (order.status === "cancelled") return isCancelledUnpaid(order) ? "paymentFailed" : "cancelled";
  return "placed";
}

function ConfirmationActions({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();

  if (isCancelledUnpaid(order)) return <Button label={t("checkout.backToCart")} onPress={() => openTab("Cart")} />;
  const viewOrder = (): void => navigation.replace("Order", { orderId: order.id });
  if (order.paymentUrl) {
    return (
      <>
        <PayButton orderId={order.id} paymentUrl={order.paymentUrl} />
        <Button variant="secondary" label={t("checkout.viewOrder")} onPress={viewOrder} />
      </>
    );
  }
  return (
    <>
      <Button label={t("checkout.viewOrder")} onPress={viewOrder} />
      <Button variant="secondary" label={t("common.done")} onPress={() => openTab("Dashboard")} />
    </>
  );
}

export function OrderConfirmation({ order }: { order: Order }) {
  const { t, formatTime } = useTranslation();
  const email = useCurrentUser()?.email ?? "";
  const { mutate: openPaymentPage } = useOpenPaymentPage();
  const { id: orderId, paymentUrl } = order;
  const state = getConfirmationState(order);
  const { tone, icon } = APPEARANCES[state];
  const backorderCount = order.lines.filter((line) => line.backorderQuantity > 0).length;

  usePaymentPolling(order);
  useEffect(() => {
    if (paymentUrl) openPaymentPage({ orderId, paymentUrl });
  }, [openPaymentPage, orderId, paymentUrl]);

  return (
    <Screen footer={<ConfirmationActions order={order} />}>
      <ScrollContent tabIndex={0} contentContainerStyle={{ gap: 12 }}>
        <YStack alignItems="center" gap={6} paddingBottom={8} aria-live="polite">
          <YStack padding={18} marginBottom={8} borderRadius="pill" backgroundColor={TONE_COLORS[tone].background}>
            <Icon icon={icon} color={TONE_COLORS[tone].color} size={36} />
          </YStack>
          <Heading variant="subtitle" textAlign="center">
            {t(`checkout.${state}Title`)}
          </Heading>
          <Text fontFamily="mono" userSelect="text">
            {order.number}
          </Text>
          <Text color="text-muted" textAlign="center" maxWidth="100%">
            {t(`checkout.${state}Message`, { email, time: formatTime(getPaymentDeadline(order)) })}
          </Text>
        </YStack>
        {state === "placed" && backorderCount > 0 && (
          <Notice tone="warning" icon={Clock} message={t("checkout.backorderWarning", { count: backorderCount })} />
        )}
        <TotalsCard totals={getOrderTotals(order)} />
        <OrderFacts order={order} />
      </ScrollContent>
    </Screen>
  );
}
