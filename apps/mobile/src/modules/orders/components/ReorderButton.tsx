import { useTranslation } from "@luxkontor/i18n";
import { Button } from "@luxkontor/ui";

import { CartAdditionSheet } from "../../cart/components/CartAdditionSheet";
import { addToCart } from "../../cart/data/cartEdits";
import { useCartAddition } from "../../cart/hooks/useCartAddition";
import type { Order } from "../data/orders";

/** Adds the order's lines to the cart, where they get the current prices, and lists what it left out. */
export function ReorderButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const reorder = useCartAddition(addToCart);
  return (
    <>
      <Button label={t("orders.reorder")} isLoading={reorder.isPending} onPress={() => reorder.mutate(order.lines)} />
      {reorder.data && (
        <CartAdditionSheet title={t("orders.reorder")} addition={reorder.data} onClose={reorder.reset} />
      )}
    </>
  );
}
