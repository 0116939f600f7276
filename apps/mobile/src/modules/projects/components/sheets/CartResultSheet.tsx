import { useTranslation } from "@luxkontor/i18n";
import { Button, Card, Sheet, Text, YStack } from "@luxkontor/ui";

import { useOpenTab } from "../../../../navigation/useAppNavigation";
import type { CartAddition } from "../../../cart/data/cartEdits";
import { MAX_LINE_COUNT, MAX_QUANTITY } from "../../../pricing/lib/limits";
import { usePricedVariants } from "../../../products/hooks/usePricedVariants";
import { getLocalizedName } from "../../../products/lib/variantTexts";
import type { ProjectLine } from "../../lib/project";

function LineGroup({ title, lines }: { title: string; lines: ProjectLine[] }) {
  const { t, formatNumber, language } = useTranslation();
  const { data: variants } = usePricedVariants(lines.map((line) => line.variantId));
  if (lines.length === 0 || !variants) return null;

  const descriptions = lines.map(({ variantId, quantity }) => {
    const variant = variants.get(variantId);
    const name = variant && `${getLocalizedName(variant, language)}\n${variant.articleNo}`;
    return `${formatNumber(quantity)} × ${name ?? t("projects.unknownArticle")}`;
  });
  return (
    <YStack gap={6}>
      <Text variant="label" color="warning">
        {title}
      </Text>
      <Card>
        <Text>{descriptions.join("\n\n")}</Text>
      </Card>
    </YStack>
  );
}

/** Lists the items that did not reach the cart in full. */
export function CartResultSheet({ addition, onClose }: { addition: CartAddition; onClose: () => void }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  function openCart(): void {
    onClose();
    openTab("Cart");
  }

  return (
    <Sheet
      title={t("projects.change_movedToCart", { count: addition.added.length })}
      onClose={onClose}
      footer={<Button label={t("projects.openCart")} onPress={openCart} />}
    >
      <LineGroup title={t("projects.leftOutUnavailable")} lines={addition.unavailable} />
      <LineGroup title={t("projects.leftOutOverLimit", { limit: MAX_LINE_COUNT })} lines={addition.overLimit} />
      <LineGroup title={t("cart.quantityCapped", { limit: MAX_QUANTITY })} lines={addition.capped} />
    </Sheet>
  );
}
