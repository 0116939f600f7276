import { type Translator, useTranslation } from "@luxkontor/i18n";
import { useShowToast } from "@luxkontor/ui";

import { useOpenTab } from "../../../navigation/useAppNavigation";
import { MAX_LINE_COUNT, MAX_QUANTITY } from "../../pricing/lib/limits";
import type { CartAddition } from "../data/cartEdits";

interface AdditionReport {
  /** Stays on the current screen and links to the cart. */
  showAdditionToast: (addition: CartAddition) => void;
  /** Opens the cart. A toast appears only when a limit has applied. */
  showAdditionInCart: (addition: CartAddition) => void;
}

function describeAppliedLimit({ capped, overLimit }: CartAddition, { t }: Translator): string | null {
  if (overLimit.length > 0) return t("cart.lineLimitReached", { limit: MAX_LINE_COUNT });
  return capped.length > 0 ? t("cart.quantityCapped", { limit: MAX_QUANTITY }) : null;
}

export function useAdditionReport(): AdditionReport {
  const translator = useTranslation();
  const { t } = translator;
  const showToast = useShowToast();
  const openTab = useOpenTab();
  return {
    showAdditionToast(addition) {
      const count = addition.added.length;
      const summary = count > 0 ? t("cart.linesAdded", { count }) : t("products.discontinued");
      showToast({
        message: describeAppliedLimit(addition, translator) ?? summary,
        action: { label: t("cart.view"), onPress: () => openTab("Cart") },
      });
    },
    showAdditionInCart(addition) {
      const message = describeAppliedLimit(addition, translator);
      showToast(message === null ? null : { message });
      openTab("Cart");
    },
  };
}
