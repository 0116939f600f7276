import { useTranslation } from "@luxkontor/i18n";
import { useShowToast } from "@luxkontor/ui";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { removeCartLines, restoreCartLines } from "../data/cartEdits";

/** Returns a function that removes lines and offers to undo that in a toast. */
export function useRemoveCartLines(): (lines: { variantId: string }[]) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const restoreLines = useDataMutation(restoreCartLines);
  const removeLines = useDataMutation(removeCartLines, {
    onSuccess: (removedLines) =>
      showToast({
        message: t("cart.linesRemoved", { count: removedLines.length }),
        action: { label: t("common.undo"), onPress: () => restoreLines.mutate(removedLines) },
      }),
  });
  return (lines) => {
    if (!removeLines.isPending) removeLines.mutate(lines.map((line) => line.variantId));
  };
}
