import { useTranslation } from "@luxkontor/i18n";
import { useShowToast } from "@luxkontor/ui";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { Keyboard } from "react-native";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import type { CodeMatch } from "../../products/data/findVariantByCode";
import type { PricedVariant } from "../../products/data/pricedVariants";
import { getLocalizedName } from "../../products/lib/variantTexts";
import type { ScanMiss, ScanResult } from "../data/resolveScan";
import { formatScanText } from "../lib/scanText";
import { useScanFeedback } from "./useScanFeedback";
import { useScanLookup } from "./useScanLookup";

export type SheetName = "entry" | "recentScans" | "review" | "variantChoice";

export interface ScanFlow {
  sheetName: SheetName | null;
  miss: ScanMiss | null;
  /** The options of the sheet "variantChoice". */
  ambiguousVariants: PricedVariant[];
  isSyncing: boolean;
  submitCode: (text: string) => void;
  /** null closes the open sheet. */
  showSheet: (name: SheetName | null) => void;
}

/** Leads from a scanned or typed code to its outcome. A match opens its product unless collectMatch is given. */
export function useScanFlow(collectMatch: ((match: CodeMatch) => void) | undefined): ScanFlow {
  const { t, language } = useTranslation();
  const navigation = useAppNavigation();
  const playFeedback = useScanFeedback();
  const showToast = useShowToast();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [miss, setMiss] = useState<ScanMiss | null>(null);
  const [ambiguousVariants, setAmbiguousVariants] = useState<PricedVariant[]>([]);

  function reportMiss(result: ScanMiss, isOutdated: boolean): void {
    playFeedback("error", t("scanner.notFound"));
    if (isOutdated) return showToast({ message: t("scanner.notFoundWithCode", { code: formatScanText(result.text) }) });
    setMiss(result);
  }

  function offerVariants(variants: PricedVariant[], isOutdated: boolean): void {
    playFeedback("error", t("scanner.ambiguousLabel"));
    if (isOutdated) return showToast({ message: t("scanner.ambiguousLabel") });
    setMiss(null);
    setAmbiguousVariants(variants);
    setSheetName("variantChoice");
  }

  function openProduct({ variant, quantity }: CodeMatch): void {
    playFeedback("success", t("scanner.found", { name: getLocalizedName(variant, language) }));
    navigation.navigate("Product", { articleNo: variant.articleNo, quantity });
  }

  function handleResult(result: ScanResult, isOutdated: boolean): void {
    if (result.kind === "miss") return reportMiss(result, isOutdated);
    if (result.kind === "ambiguous") return offerVariants(result.variants, isOutdated);
    if (result.kind === "match" && collectMatch) {
      if (!isOutdated) setMiss(null);
      return collectMatch(result.match);
    }
    if (isOutdated) return;

    Keyboard.dismiss();
    if (result.kind === "match") return openProduct(result.match);
    playFeedback("success", t("scanner.sharedProjectFound"));
    navigation.navigate("SharedProject", { token: result.token });
  }

  const { isSyncing, submitCode, dismissLookup } = useScanLookup(handleResult);

  const showSheet = useCallback(
    (name: SheetName | null) => {
      dismissLookup();
      setMiss(null);
      setSheetName(name);
    },
    [dismissLookup],
  );
  // A sheet is a modal, which would cover the next screen.
  useFocusEffect(useCallback(() => () => showSheet(null), [showSheet]));

  return { sheetName, miss, ambiguousVariants, isSyncing, submitCode, showSheet };
}
