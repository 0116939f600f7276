import { type Translator, useTranslation } from "@luxkontor/i18n";
import { useShowToast } from "@luxkontor/ui";
import type { UseMutationResult } from "@tanstack/react-query";

import { useOpenTab } from "../../../navigation/useAppNavigation";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { useServices } from "../../../runtime/useRuntime";
import { useTrackEvent } from "../../analytics/hooks/useTrackEvent";
import { MAX_LINE_COUNT, MAX_QUANTITY } from "../../pricing/lib/limits";
import { addToCart, type CartAddition } from "../data/cartEdits";
import type { CartLine } from "../data/cartLines";

function describeAddition({ added, capped, overLimit }: CartAddition, { t }: Translator): string {
  if (overLimit.length > 0) return t("cart.lineLimitReached", { limit: MAX_LINE_COUNT });
  if (capped.length > 0) return t("cart.quantityCapped", { limit: MAX_QUANTITY });
  return added.length > 0 ? t("cart.linesAdded", { count: added.length }) : t("products.discontinued");
}

/** Adds lines to the cart and reports the result with haptic feedback and, unless the caller shows it, a toast. */
export function useAddToCart({ showsToast = true } = {}): UseMutationResult<CartAddition, Error, CartLine[]> {
  const translator = useTranslation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const openTab = useOpenTab();
  const trackEvent = useTrackEvent();
  return useDataMutation(addToCart, {
    onSuccess(addition) {
      const [firstLine, ...otherLines] = addition.added;
      haptics.playFeedback(firstLine ? "success" : "error");
      if (otherLines.length > 0) trackEvent("cart_line_added", { lineCount: addition.added.length });
      else if (firstLine)
        trackEvent("cart_line_added", { variantId: firstLine.variantId, quantity: firstLine.quantity });
      if (!showsToast) return;
      showToast({
        message: describeAddition(addition, translator),
        action: { label: translator.t("cart.view"), onPress: () => openTab("Cart") },
      });
    },
  });
}
