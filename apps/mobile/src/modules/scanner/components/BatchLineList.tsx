import { useTranslation } from "@luxkontor/i18n";
import { Button, IconButton, ListCard, useShowToast, XStack, YStack } from "@luxkontor/ui";
import Trash from "lucide-react-native/icons/trash";

import { LineAmount } from "../../pricing/components/LineAmount";
import { QuantityStepper } from "../../pricing/components/QuantityStepper";
import { StockLabel } from "../../products/components/StockLabel";
import { VariantSummary } from "../../products/components/VariantSummary";
import { useStock } from "../../products/hooks/useStock";
import { type BatchLine, createRemovals, type PricedBatchLine } from "../data/scanBatch";

interface BatchLineListProps {
  lines: PricedBatchLine[];
  onChange: (changedLines: BatchLine[]) => void;
}

export function BatchLineList({ lines, onChange }: BatchLineListProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const getStock = useStock(lines.map((line) => line.variant.articleNo));

  function removeLines(removedLines: BatchLine[]): void {
    onChange(createRemovals(removedLines));
    showToast({
      message: t("scanner.linesRemoved", { count: removedLines.length }),
      action: { label: t("common.undo"), onPress: () => onChange(removedLines) },
    });
  }

  return (
    <YStack>
      <ListCard>
        {lines.map(({ variant, variantId, quantity }) => (
          <YStack key={variantId} gap={10} padding={14}>
            <VariantSummary
              variant={variant}
              trailing={
                <YStack marginHorizontal={-12}>
                  <IconButton
                    icon={Trash}
                    color="text-muted"
                    label={t("cart.removeArticle", { articleNo: variant.articleNo })}
                    onPress={() => removeLines([{ variantId, quantity }])}
                  />
                </YStack>
              }
            />
            {variant.isActive && <StockLabel stock={getStock(variant.articleNo)} />}
            <XStack flexWrap="wrap" gap={8}>
              <QuantityStepper
                value={quantity}
                onChange={(newQuantity) => onChange([{ variantId, quantity: newQuantity }])}
              />
              <LineAmount unitCents={variant.price.unitCents} quantity={quantity} />
            </XStack>
          </YStack>
        ))}
      </ListCard>
      <Button variant="link" label={t("scanner.clearBatch")} onPress={() => removeLines(lines)} />
    </YStack>
  );
}
