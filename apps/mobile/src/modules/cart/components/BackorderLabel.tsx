import { useTranslation } from "@luxkontor/i18n";
import { Icon, Text, XStack } from "@luxkontor/ui";
import Clock from "lucide-react-native/icons/clock";

import type { Backorder } from "../lib/backorders";

export function BackorderLabel({ backorder: { backorderQuantity, nextArrival } }: { backorder: Backorder }) {
  const { t, formatDay } = useTranslation();
  return (
    <XStack gap={6} flexShrink={1}>
      <Icon icon={Clock} color="warning" size={14} />
      <Text variant="caption" color="warning" flexShrink={1}>
        {nextArrival
          ? t("cart.backorderWithDate", { quantity: backorderQuantity, day: formatDay(nextArrival) })
          : t("cart.backorder", { quantity: backorderQuantity })}
      </Text>
    </XStack>
  );
}
