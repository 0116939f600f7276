import { useTranslation } from "@luxkontor/i18n";
import { useShowToast } from "@luxkontor/ui";
import { useState } from "react";

import { useDataMutation } from "../../../runtime/useDataMutation";
import type { CodeMatch } from "../../products/data/findVariantByCode";
import { getLocalizedName } from "../../products/lib/variantTexts";
import { addToBatch, type BatchTarget } from "../data/scanBatch";
import { useScanFeedback } from "./useScanFeedback";

export interface BatchHit extends CodeMatch {
  /** The quantity that an undo restores. */
  previousQuantity: number;
}

export interface BatchCollector {
  target: BatchTarget;
  /** A discontinued variant becomes the last hit without being added. */
  lastHit: BatchHit | null;
  addMatch: (match: CodeMatch) => void;
  clearLastHit: () => void;
}

export function useBatchCollector(target: BatchTarget): BatchCollector {
  const { t, language } = useTranslation();
  const playFeedback = useScanFeedback();
  const showToast = useShowToast();
  const [lastHit, setLastHit] = useState<BatchHit | null>(null);

  const addition = useDataMutation(
    (context, { variant, quantity }: CodeMatch) => addToBatch(context, target, { variantId: variant.id, quantity }),
    {
      onSuccess({ previousQuantity, newQuantity }, match) {
        const name = getLocalizedName(match.variant, language);
        setLastHit({ ...match, previousQuantity });
        playFeedback("success", t("scanner.added", { name, quantity: newQuantity }));
        if (newQuantity < previousQuantity + match.quantity) {
          showToast({ message: t("scanner.quantityCapped", { limit: newQuantity }) });
        }
      },
    },
  );

  function addMatch(match: CodeMatch): void {
    if (match.variant.isActive) return addition.mutate(match);
    setLastHit({ ...match, previousQuantity: 0 });
    playFeedback("error", t("scanner.discontinued", { name: getLocalizedName(match.variant, language) }));
  }

  return { target, lastHit, addMatch, clearLastHit: () => setLastHit(null) };
}
