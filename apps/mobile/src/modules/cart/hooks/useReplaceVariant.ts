import { useTranslation } from "@luxkontor/i18n";
import { useShowToast } from "@luxkontor/ui";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { MAX_QUANTITY } from "../../pricing/lib/limits";
import { replaceCartVariant, type VariantReplacement } from "../data/cartEdits";

export function useReplaceVariant(): (replacement: VariantReplacement) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useDataMutation(replaceCartVariant, {
    onSuccess({ isCapped }) {
      if (isCapped) showToast({ message: t("cart.quantityCapped", { limit: MAX_QUANTITY }) });
    },
  }).mutate;
}
