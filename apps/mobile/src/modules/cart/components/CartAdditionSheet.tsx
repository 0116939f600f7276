import { useTranslation } from "@luxkontor/i18n";
import { Button, Notice, Sheet, Text } from "@luxkontor/ui";

import { useOpenTab } from "../../../navigation/useAppNavigation";
import { MAX_LINE_COUNT, MAX_QUANTITY } from "../../pricing/lib/limits";
import { usePricedVariants } from "../../products/hooks/usePricedVariants";
import { getLocalizedName } from "../../products/lib/variantTexts";
import type { CartAddition } from "../data/cartEdits";
import type { CartLine } from "../data/cartLines";

interface CartAdditionSheetProps {
  title: string;
  addition: CartAddition;
  onClose: () => void;
}

function AffectedLines({ title, lines }: { title: string; lines: CartLine[] }) {
  const { t, formatNumber, language } = useTranslation();
  const { data: variants } = usePricedVariants(lines.map((line) => line.variantId));
  if (lines.length === 0 || !variants) return null;

  const descriptions = lines.map(({ variantId, quantity }) => {
    const variant = variants.get(variantId);
    if (!variant) return t("cart.unknownVariantTitle", { quantity });
    return `${formatNumber(quantity)} × ${getLocalizedName(variant, language)} (${variant.articleNo})`;
  });
  return <Notice tone="warning" title={title} message={descriptions.join("\n")} />;
}

/** Counts the added lines and lists those that did not reach the cart in full. */
export function CartAdditionSheet({ title, addition, onClose }: CartAdditionSheetProps) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { added, capped, overLimit, unavailable } = addition;

  function openCart(): void {
    onClose();
    openTab("Cart");
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t("cart.openCart")} onPress={openCart} />}>
      <Text>{added.length > 0 ? t("cart.addedAtCurrentPrices", { count: added.length }) : t("cart.nothingAdded")}</Text>
      <AffectedLines title={t("cart.leftOutUnavailable")} lines={unavailable} />
      <AffectedLines title={t("cart.leftOutOverLimit", { limit: MAX_LINE_COUNT })} lines={overLimit} />
      <AffectedLines title={t("cart.quantityCapped", { limit: MAX_QUANTITY })} lines={capped} />
    </Sheet>
  );
}
