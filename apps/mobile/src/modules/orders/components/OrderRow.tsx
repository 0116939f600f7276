import { useTranslation } from "@luxkontor/i18n";
import { Text, Touchable, XStack, YStack } from "@luxkontor/ui";

import { parseMoney } from "../../pricing/lib/money";
import type { Order, OrderStatus } from "../data/orders";
import { getOrderTitle } from "../lib/getOrderTitle";
import { FULFILMENT_STATUSES } from "../lib/timelineSteps";
import { TitleWithStatus } from "./TitleWithStatus";

interface OrderRowProps {
  order: Order;
  onPress: () => void;
  isSelected?: boolean;
  showsDate?: boolean;
}

function OrderProgress({ status }: { status: OrderStatus }) {
  const statusIndex = FULFILMENT_STATUSES.indexOf(status);
  if (statusIndex === -1 || status === "delivered") return null;
  return (
    <XStack gap={4}>
      {FULFILMENT_STATUSES.map((step, index) => (
        <YStack
          key={step}
          flex={1}
          height={5}
          borderRadius="pill"
          backgroundColor={index <= statusIndex ? "accent" : "border"}
        />
      ))}
    </XStack>
  );
}

export function OrderRow({ order, onPress, isSelected, showsDate }: OrderRowProps) {
  const translator = useTranslation();
  const { t, formatDay, formatMoney } = translator;
  return (
    <Touchable onPress={onPress}>
      <YStack
        gap={8}
        paddingHorizontal={14}
        paddingVertical={12}
        backgroundColor={isSelected ? "accent-surface" : "transparent"}
      >
        <YStack>
          <TitleWithStatus status={order.status}>
            <Text variant="strong" numberOfLines={2}>
              {getOrderTitle(order, translator)}
            </Text>
          </TitleWithStatus>
          <Text variant="code">{`${order.number} · ${formatMoney(parseMoney(order.gross))}`}</Text>
          {showsDate && (
            <Text variant="caption">{`${t("common.itemCount", { count: order.lines.length })} · ${formatDay(order.createdAt)}`}</Text>
          )}
        </YStack>
        <OrderProgress status={order.status} />
      </YStack>
    </Touchable>
  );
}
