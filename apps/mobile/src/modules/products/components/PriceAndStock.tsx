import { useTranslation } from "@luxkontor/i18n";
import { Badge, Text, XStack, YStack } from "@luxkontor/ui";

import type { PricedVariant } from "../data/pricedVariants";
import { useStock } from "../hooks/useStock";
import { StockLabel } from "./StockLabel";

function LiveStock({ articleNo }: { articleNo: string }) {
  const { t, formatDay } = useTranslation();
  const stock = useStock([articleNo])(articleNo);
  // Without available stock, StockLabel itself names the date.
  const nextArrival = typeof stock !== "string" && stock.available > 0 ? stock.nextArrival : null;
  return (
    <YStack alignItems="flex-end" maxWidth="100%" aria-live="polite">
      <StockLabel stock={stock} />
      {nextArrival ? <Text variant="caption">{t("products.nextArrival", { day: formatDay(nextArrival) })}</Text> : null}
    </YStack>
  );
}

/** The owner's net price of an orderable variant, its list price if that differs, and its live stock. */
export function PriceAndStock({ variant: { articleNo, price } }: { variant: PricedVariant }) {
  const { t, formatMoney } = useTranslation();
  return (
    <XStack flexWrap="wrap" justifyContent="space-between" columnGap={12} rowGap={6}>
      <YStack maxWidth="100%">
        <XStack flexWrap="wrap" columnGap={8}>
          <Text variant="title">{formatMoney(price.unitCents)}</Text>
          {price.isCustomerPrice && <Badge tone="accent" label={t("common.yourPrice")} />}
        </XStack>
        {price.isCustomerPrice ? (
          <XStack flexWrap="wrap" columnGap={4}>
            <Text variant="caption">{t("products.netWithListPrice")}</Text>
            <Text variant="caption" textDecorationLine={price.unitCents < price.listCents ? "line-through" : "none"}>
              {formatMoney(price.listCents)}
            </Text>
          </XStack>
        ) : (
          <Text variant="caption">{t("products.netListPrice")}</Text>
        )}
      </YStack>
      <LiveStock articleNo={articleNo} />
    </XStack>
  );
}
