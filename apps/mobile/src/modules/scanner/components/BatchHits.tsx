import { useTranslation } from "@luxkontor/i18n";
import { Badge, Button, Icon, Text, Touchable, XStack, YStack } from "@luxkontor/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Plus from "lucide-react-native/icons/plus";
import Undo2 from "lucide-react-native/icons/undo-2";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { QuantityStepper } from "../../pricing/components/QuantityStepper";
import { StockLabel } from "../../products/components/StockLabel";
import { VariantSummary } from "../../products/components/VariantSummary";
import type { PricedVariant } from "../../products/data/pricedVariants";
import { useStock } from "../../products/hooks/useStock";
import { useSuccessor } from "../../products/hooks/useSuccessor";
import { getLocalizedName } from "../../products/lib/variantTexts";
import type { BatchTarget, PricedBatchLine } from "../data/scanBatch";
import type { BatchCollector, BatchHit } from "../hooks/useBatchCollector";
import { useSetBatchQuantities } from "../hooks/useScanData";

interface HitProps {
  hit: BatchHit;
  collector: BatchCollector;
}

function ProductLink({ variant, target }: { variant: PricedVariant; target: BatchTarget }) {
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate("Product", { articleNo: variant.articleNo, target })}>
      <VariantSummary variant={variant} thumbnailSize={68} trailing={<Icon icon={ChevronRight} size={20} />} />
    </Touchable>
  );
}

export function AddedHit({ hit, line, collector }: HitProps & { line: PricedBatchLine }) {
  const { t, formatMoney } = useTranslation();
  const { variant, variantId } = line;
  const getStock = useStock([variant.articleNo]);
  const setQuantities = useSetBatchQuantities(collector.target);

  function undoHit(): void {
    setQuantities([{ variantId, quantity: hit.previousQuantity }]);
    collector.clearLastHit();
  }

  return (
    <>
      <ProductLink variant={variant} target={collector.target} />
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap={8}>
        <XStack gap={8}>
          <Text variant="subtitle">{formatMoney(variant.price.unitCents)}</Text>
          {variant.price.isCustomerPrice && <Badge tone="accent" label={t("common.yourPrice")} />}
        </XStack>
        <StockLabel stock={getStock(variant.articleNo)} />
      </XStack>
      {hit.quantity > 1 && (
        <XStack marginTop={-4}>
          <Badge tone="info" label={t("scanner.carton", { quantity: hit.quantity })} />
        </XStack>
      )}
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap={8}>
        <QuantityStepper
          key={variantId}
          value={line.quantity}
          onChange={(quantity) => setQuantities([{ variantId, quantity }])}
        />
        <Button variant="link" icon={Undo2} label={t("common.undo")} onPress={undoHit} />
      </XStack>
    </>
  );
}

export function DiscontinuedHit({ hit, collector }: HitProps) {
  const { t, language, formatMoney } = useTranslation();
  const successor = useSuccessor(hit.variant);
  return (
    <>
      <ProductLink variant={hit.variant} target={collector.target} />
      {successor === null && <Text variant="caption">{t("scanner.notAdded")}</Text>}
      {successor && (
        <>
          <YStack paddingTop={12} borderTopWidth={1} borderColor="border">
            <Text variant="strong">{t("scanner.successor", { name: getLocalizedName(successor, language) })}</Text>
            <XStack flexWrap="wrap" justifyContent="space-between" columnGap={8}>
              <Text variant="code">{successor.articleNo}</Text>
              <Text variant="strong">{formatMoney(successor.price.unitCents)}</Text>
            </XStack>
          </YStack>
          <Button
            variant="secondary"
            icon={Plus}
            label={t("scanner.addSuccessor")}
            onPress={() => collector.addMatch({ variant: successor, quantity: hit.quantity })}
          />
        </>
      )}
    </>
  );
}
