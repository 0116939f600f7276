import { useTranslation } from "@luxkontor/i18n";
import { Text, YStack } from "@luxkontor/ui";

/** A line's total above its unit price, aligned to the right. */
export function LineAmount({ unitCents, quantity }: { unitCents: number; quantity: number }) {
  const { t, formatMoney } = useTranslation();
  return (
    <YStack flexGrow={1} alignItems="flex-end">
      <Text variant="strong">{formatMoney(unitCents * quantity)}</Text>
      <Text variant="caption">{t("common.unitPrice", { price: formatMoney(unitCents) })}</Text>
    </YStack>
  );
}
