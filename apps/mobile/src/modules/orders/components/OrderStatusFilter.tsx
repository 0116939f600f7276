import { useTranslation } from "@luxkontor/i18n";
import { Chip } from "@luxkontor/ui";
import { ScrollView } from "react-native";

import type { OrderStatus } from "../data/orders";
import { FULFILMENT_STATUSES } from "../lib/timelineSteps";

const STATUSES: OrderStatus[] = [...FULFILMENT_STATUSES, "pending_payment", "cancelled"];

interface OrderStatusFilterProps {
  value: OrderStatus | undefined;
  onChange: (status: OrderStatus | undefined) => void;
}

export function OrderStatusFilter({ value, onChange }: OrderStatusFilterProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: 16, paddingVertical: 8 }}
    >
      <Chip label={t("common.all")} isSelected={value === undefined} onPress={() => onChange(undefined)} />
      {STATUSES.map((status) => (
        <Chip
          key={status}
          label={t(`orders.status_${status}`)}
          isSelected={value === status}
          onPress={() => onChange(status)}
        />
      ))}
    </ScrollView>
  );
}
