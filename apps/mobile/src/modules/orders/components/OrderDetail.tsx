import { useTranslation } from "@luxkontor/i18n";
import { Heading, Screen, Text, useIsTablet, YStack } from "@luxkontor/ui";
import { useEffect } from "react";

import { CardList } from "../../../components/CardList";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { usePullToRefresh } from "../../../runtime/usePullToRefresh";
import { CenteredColumn } from "../../cart/components/CenteredColumn";
import { TotalsCard } from "../../pricing/components/TotalsCard";
import { usePricedVariants } from "../../products/hooks/usePricedVariants";
import type { Order } from "../data/orders";
import { usePaymentPolling } from "../hooks/usePayment";
import { getOrderTitle } from "../lib/getOrderTitle";
import { getOrderTotals } from "../lib/getOrderTotals";
import { OrderFacts } from "./OrderFacts";
import { OrderLineRow } from "./OrderLineRow";
import { OrderTimeline } from "./OrderTimeline";
import { PayButton } from "./PayButton";
import { PaymentNotice } from "./PaymentNotice";
import { ReorderButton } from "./ReorderButton";
import { ShareOrderButton } from "./ShareOrderButton";
import { TitleWithStatus } from "./TitleWithStatus";

export function OrderDetail({ order }: { order: Order }) {
  const translator = useTranslation();
  const navigation = useAppNavigation();
  const { data: variants } = usePricedVariants(order.lines.map((line) => line.variantId));
  const refreshProps = usePullToRefresh(["orders"]);
  const isTablet = useIsTablet();
  const isClosed = order.status === "delivered" || order.status === "cancelled";

  usePaymentPolling(order);
  useEffect(() => {
    navigation.setOptions({ headerRight: () => <ShareOrderButton order={order} /> });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, order]);

  return (
    <Screen
      footer={
        order.paymentUrl ? (
          <PayButton orderId={order.id} paymentUrl={order.paymentUrl} />
        ) : (
          <ReorderButton order={order} />
        )
      }
    >
      <CenteredColumn>
        <CardList
          {...refreshProps}
          items={order.lines}
          keyExtractor={(line) => line.variantId}
          renderRow={(line) => (
            <OrderLineRow
              line={line}
              thumbnailUrl={variants?.get(line.variantId)?.thumbnailUrl}
              showsBackorder={!isClosed}
            />
          )}
          ListHeaderComponent={
            <YStack gap={12} paddingTop={8} paddingBottom={12}>
              <TitleWithStatus status={order.status}>
                <Heading variant="subtitle">{getOrderTitle(order, translator)}</Heading>
                {/* On a phone, the header shows the number. */}
                {isTablet && <Text variant="code">{order.number}</Text>}
              </TitleWithStatus>
              <PaymentNotice order={order} />
              <OrderTimeline order={order} />
            </YStack>
          }
          ListFooterComponent={
            <YStack gap={12} paddingTop={12}>
              <TotalsCard totals={getOrderTotals(order)} />
              <OrderFacts order={order} />
            </YStack>
          }
        />
      </CenteredColumn>
    </Screen>
  );
}
