import { useTranslation } from "@luxkontor/i18n";
import { Button } from "@luxkontor/ui";
import type { ViewStyle } from "react-native";

import type { DataContext } from "../../../runtime/DataContext";
import { CartAdditionSheet } from "../../cart/components/CartAdditionSheet";
import type { CartAddition } from "../../cart/data/cartEdits";
import { useAdditionReport } from "../../cart/hooks/useAdditionReport";
import { useCartAddition } from "../../cart/hooks/useCartAddition";

interface MoveToCartButtonProps {
  moveItems: (context: DataContext) => Promise<CartAddition>;
  style?: ViewStyle;
}

function isPartialAddition({ capped, unavailable, overLimit }: CartAddition): boolean {
  return capped.length + unavailable.length + overLimit.length > 0;
}

/** Confirms with a toast, or lists in a sheet the items that did not reach the cart in full. */
export function MoveToCartButton({ moveItems, style }: MoveToCartButtonProps) {
  const { t } = useTranslation();
  const { showAdditionToast } = useAdditionReport();
  const move = useCartAddition(moveItems, (addition) => {
    if (!isPartialAddition(addition)) showAdditionToast(addition);
  });
  const label = t("projects.moveToCart");
  return (
    <>
      <Button isCompact label={label} disabled={move.isPending} onPress={() => move.mutate()} style={style} />
      {move.data && isPartialAddition(move.data) && (
        <CartAdditionSheet title={label} addition={move.data} onClose={move.reset} />
      )}
    </>
  );
}
