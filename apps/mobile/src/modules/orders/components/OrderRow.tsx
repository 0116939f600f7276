import { useTranslation } from "@luxkontor/i18n";
import { Text, XStack, YStack } from "@luxkontor/ui";

import { SelectableRow, type SelectableRowProps } from "../../../components/SelectableRow";
import { parseMoney } from "../../pricing/lib/money";
import type { Order, OrderStatus } from "../data/orders";
import { getOrderTitle } from "../lib/getOrderTitle";
import { FULFILMENT_STATUSES } from "../lib/timelineSteps";
import { TitleWithStatus } from "./TitleWithStatus";

interface OrderRowProps extends SelectableRowProps {
  order: Order;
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

export function OrderRow({ order, showsDate, ...rowProps }: OrderRowProps) {
  const translator = useTranslation();
  const { t, formatDay, formatMoney } = translator;
  return (
    <SelectableRow {...rowProps}>
      <YStack>
        <TitleWithStatus status={order.status}>
          <Text variant="strong">{getOrderTitle(order, translator)}</Text>
        </TitleWithStatus>
        <Text variant="code">{`${order.number} · ${formatMoney(parseMoney(order.gross))}`}</Text>
        {showsDate && (
          <Text variant="caption">{`${t("common.itemCount", { count: order.lines.length })} · ${formatDay(order.createdAt)}`}</Text>
        )}
      </YStack>
      <OrderProgress status={order.status} />
    </SelectableRow>
  );
}
