import { useTranslation } from "@luxkontor/i18n";
import { Button, Heading, Screen, XStack, YStack } from "@luxkontor/ui";

import { CardList } from "../../../components/CardList";
import { usePullToRefresh } from "../../../runtime/usePullToRefresh";
import { useAddToCart } from "../../cart/hooks/useAddToCart";
import { TotalsCard } from "../../pricing/components/TotalsCard";
import { parseMoney } from "../../pricing/lib/money";
import { usePricedVariants } from "../../products/hooks/usePricedVariants";
import type { Order } from "../data/orders";
import { getOrderTitle } from "../lib/getOrderTitle";
import { OrderLineRow } from "./OrderLineRow";
import { OrderStatusBadge } from "./OrderStatusBadge";
import { OrderTimeline } from "./OrderTimeline";

export function OrderDetail({ order }: { order: Order }) {
  const translator = useTranslation();
  const { data: variants } = usePricedVariants(order.lines.map((line) => line.variantId));
  const addToCart = useAddToCart();
  const refreshProps = usePullToRefresh(["orders"]);
  const totals = {
    netCents: parseMoney(order.net),
    vatCents: parseMoney(order.vat),
    grossCents: parseMoney(order.gross),
    vatRate: order.vatRate,
  };

  return (
    <Screen footer={<Button label={translator.t("orders.reorder")} onPress={() => addToCart.mutate(order.lines)} />}>
      <CardList
        {...refreshProps}
        items={order.lines}
        keyExtractor={(line) => line.variantId}
        renderRow={(line) => <OrderLineRow line={line} thumbnailUrl={variants?.get(line.variantId)?.thumbnailUrl} />}
        ListHeaderComponent={
          <YStack gap={12} paddingTop={8} paddingBottom={12}>
            <XStack gap={12}>
              <Heading variant="subtitle" flex={1}>
                {getOrderTitle(order, translator)}
              </Heading>
              <OrderStatusBadge status={order.status} />
            </XStack>
            <OrderTimeline order={order} />
          </YStack>
        }
        ListFooterComponent={
          <YStack gap={12} paddingTop={12}>
            <TotalsCard totals={totals} />
          </YStack>
        }
      />
    </Screen>
  );
}
