import { useTranslation } from "@luxkontor/i18n";
import { Sheet, Text } from "@luxkontor/ui";

import type { PricedVariant } from "../../products/data/pricedVariants";
import { SuggestionList } from "./SuggestionList";

interface VariantChoiceSheetProps {
  variants: PricedVariant[];
  /** Called after onClose, with the chosen article number. */
  onSelect: (articleNo: string) => void;
  onClose: () => void;
}

export function VariantChoiceSheet({ variants, onSelect, onClose }: VariantChoiceSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("scanner.chooseVariant")} onClose={onClose}>
      <Text color="text-muted">{t("scanner.ambiguousLabel")}</Text>
      <SuggestionList
        suggestions={variants.map((variant) => ({ variant, gtin: null }))}
        onSelect={(articleNo) => {
          onClose();
          onSelect(articleNo);
        }}
      />
    </Sheet>
  );
}
