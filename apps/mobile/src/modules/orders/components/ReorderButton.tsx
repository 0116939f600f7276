import { useTranslation } from "@luxkontor/i18n";
import { Button, Notice, Sheet, Text } from "@luxkontor/ui";

import { useOpenTab } from "../../../navigation/useAppNavigation";
import type { CartLine } from "../../cart/data/cartLines";
import { useAddToCart } from "../../cart/hooks/useAddToCart";
import { MAX_LINE_COUNT, MAX_QUANTITY } from "../../pricing/lib/limits";
import type { Order } from "../data/orders";

function AffectedLines({ title, order, lines }: { title: string; order: Order; lines: CartLine[] }) {
  const { formatNumber } = useTranslation();
  if (lines.length === 0) return null;
  const variantIds = new Set(lines.map((line) => line.variantId));
  const descriptions = order.lines
    .filter((line) => variantIds.has(line.variantId))
    .map((line) => `${formatNumber(line.quantity)} × ${line.name} (${line.articleNo})`);
  return <Notice tone="warning" title={title} message={descriptions.join("\n")} />;
}

/** Adds the order's lines to the cart, where they get the current prices, and lists what it left out. */
export function ReorderButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { data: addition, isPending, mutate: addToCart, reset: closeSheet } = useAddToCart({ showsToast: false });

  function openCart(): void {
    closeSheet();
    openTab("Cart");
  }

  return (
    <>
      <Button label={t("orders.reorder")} isLoading={isPending} onPress={() => addToCart(order.lines)} />
      {addition && (
        <Sheet
          title={t("orders.reorder")}
          onClose={closeSheet}
          footer={<Button label={t("orders.openCart")} onPress={openCart} />}
        >
          <Text>
            {addition.added.length > 0
              ? t("orders.reorderAdded", { count: addition.added.length })
              : t("orders.reorderEmpty")}
          </Text>
          <AffectedLines title={t("orders.reorderUnavailable")} order={order} lines={addition.unavailable} />
          <AffectedLines
            title={t("orders.reorderOverLimit", { limit: MAX_LINE_COUNT })}
            order={order}
            lines={addition.overLimit}
          />
          <AffectedLines
            title={t("cart.quantityCapped", { limit: MAX_QUANTITY })}
            order={order}
            lines={addition.capped}
          />
        </Sheet>
      )}
    </>
  );
}
