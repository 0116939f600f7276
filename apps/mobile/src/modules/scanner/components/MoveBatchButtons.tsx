import { useTranslation } from "@luxkontor/i18n";
import { Button, useShowToast } from "@luxkontor/ui";
import ShoppingCart from "lucide-react-native/icons/shopping-cart";

import type { ProjectTarget } from "../../../navigation/routes";
import { useAppNavigation, useOpenTab } from "../../../navigation/useAppNavigation";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { useServices } from "../../../runtime/useRuntime";
import { useTrackEvent } from "../../analytics/hooks/useTrackEvent";
import { MAX_LINE_COUNT, MAX_QUANTITY } from "../../pricing/lib/limits";
import { moveBatchToCart, moveBatchToProject } from "../data/scanBatch";

/** Opens the cart, unless lines have not fitted into it and remain in the review. */
export function MoveToCartButton() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const openTab = useOpenTab();
  const showToast = useShowToast();
  const trackEvent = useTrackEvent();
  const transfer = useDataMutation(moveBatchToCart, {
    onSuccess({ added, capped, overLimit }) {
      haptics.playFeedback(overLimit.length > 0 ? "error" : "success");
      if (added.length > 0) trackEvent("cart_line_added", { lineCount: added.length });
      if (overLimit.length > 0) return showToast({ message: t("cart.lineLimitReached", { limit: MAX_LINE_COUNT }) });
      if (capped.length > 0) showToast({ message: t("cart.quantityCapped", { limit: MAX_QUANTITY }) });
      openTab("Cart");
    },
  });
  return (
    <Button
      icon={ShoppingCart}
      label={t("catalog.addToCart")}
      isLoading={transfer.isPending}
      onPress={transfer.mutate}
    />
  );
}

/** Returns to the project from which the scanner was opened. */
export function MoveToProjectButton({ target }: { target: ProjectTarget }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const transfer = useDataMutation((context) => moveBatchToProject(context, target), {
    onSuccess(count) {
      haptics.playFeedback("success");
      showToast({ message: t("projects.linesAdded", { count }) });
      navigation.goBack();
    },
  });
  return <Button label={t("projects.addToProject")} isLoading={transfer.isPending} onPress={transfer.mutate} />;
}
