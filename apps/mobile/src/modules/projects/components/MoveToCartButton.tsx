import { useTranslation } from "@luxkontor/i18n";
import { Button, useShowToast } from "@luxkontor/ui";
import { useState } from "react";
import type { ViewStyle } from "react-native";

import { useOpenTab } from "../../../navigation/useAppNavigation";
import type { DataContext } from "../../../runtime/DataContext";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { useServices } from "../../../runtime/useRuntime";
import type { CartAddition } from "../../cart/data/cartEdits";
import { CartResultSheet } from "./sheets/CartResultSheet";

interface MoveToCartButtonProps {
  moveItems: (context: DataContext) => Promise<CartAddition>;
  style?: ViewStyle;
}

/** Confirms with a toast, or lists in a sheet the items that did not reach the cart in full. */
export function MoveToCartButton({ moveItems, style }: MoveToCartButtonProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const openTab = useOpenTab();
  const [partialAddition, setPartialAddition] = useState<CartAddition>();
  const move = useDataMutation(moveItems, {
    onSuccess(addition) {
      const { added, capped, unavailable, overLimit } = addition;
      haptics.playFeedback(added.length > 0 ? "success" : "error");
      if (capped.length + unavailable.length + overLimit.length > 0) return setPartialAddition(addition);
      showToast({
        message: t("cart.linesAdded", { count: added.length }),
        action: { label: t("cart.view"), onPress: () => openTab("Cart") },
      });
    },
  });
  return (
    <>
      <Button
        isCompact
        label={t("projects.moveToCart")}
        disabled={move.isPending}
        onPress={() => move.mutate()}
        style={style}
      />
      {partialAddition && <CartResultSheet addition={partialAddition} onClose={() => setPartialAddition(undefined)} />}
    </>
  );
}
