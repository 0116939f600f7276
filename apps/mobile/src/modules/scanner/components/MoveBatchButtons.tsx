import { useTranslation } from "@luxkontor/i18n";
import { Button, useShowToast } from "@luxkontor/ui";
import ShoppingCart from "lucide-react-native/icons/shopping-cart";

import type { ProjectTarget } from "../../../navigation/routes";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { useServices } from "../../../runtime/useRuntime";
import { useAdditionReport } from "../../cart/hooks/useAdditionReport";
import { useCartAddition } from "../../cart/hooks/useCartAddition";
import { moveBatchToCart, moveBatchToProject } from "../data/scanBatch";

/** Opens the cart, unless lines have not fitted into it and remain in the review. */
export function MoveToCartButton() {
  const { t } = useTranslation();
  const { showAdditionToast, showAdditionInCart } = useAdditionReport();
  const transfer = useCartAddition(moveBatchToCart, (addition) =>
    addition.overLimit.length > 0 ? showAdditionToast(addition) : showAdditionInCart(addition),
  );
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
