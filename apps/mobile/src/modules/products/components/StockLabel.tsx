import { type Translator, useTranslation } from "@luxkontor/i18n";
import { type ColorName, Text, XStack, YStack } from "@luxkontor/ui";

import type { StockState } from "../hooks/useStock";

const MAX_LOW_STOCK_QUANTITY = 10;

interface StockLabelProps {
  stock: StockState;
  /** Omits the quantity, for list rows. */
  isCompact?: boolean;
}

function getDotColor(stock: StockState): ColorName {
  if (typeof stock === "string") return "border";
  if (stock.available === 0) return "danger";
  return stock.available <= MAX_LOW_STOCK_QUANTITY ? "warning" : "success";
}

function getStockText({ stock, isCompact }: StockLabelProps, { t, formatDay }: Translator): string {
  if (stock === "checking") return t("products.stockChecking");
  if (stock === "offline") return t(isCompact ? "products.stockOfflineCompact" : "products.stockOffline");
  if (stock.available === 0) {
    if (!stock.nextArrival) return t("products.outOfStock");
    return t(isCompact ? "products.arrivalCompact" : "products.arrival", { day: formatDay(stock.nextArrival) });
  }
  if (!isCompact) return t("products.stockCount", { count: stock.available });
  return t(stock.available <= MAX_LOW_STOCK_QUANTITY ? "products.lowStock" : "products.inStock");
}

export function StockLabel(props: StockLabelProps) {
  const translator = useTranslation();
  return (
    <XStack gap={6} flexShrink={1}>
      <YStack width={8} height={8} borderRadius="pill" backgroundColor={getDotColor(props.stock)} />
      <Text variant="caption" flexShrink={1}>
        {getStockText(props, translator)}
      </Text>
    </XStack>
  );
}
