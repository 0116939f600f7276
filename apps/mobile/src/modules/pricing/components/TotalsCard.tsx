import { useTranslation } from "@luxkontor/i18n";
import { Card, Text, XStack } from "@luxkontor/ui";

import type { Totals } from "../lib/priceRules";

function AmountRow({ label, cents, isTotal = false }: { label: string; cents: number; isTotal?: boolean }) {
  const { formatMoney } = useTranslation();
  const variant = isTotal ? "heading" : undefined;
  return (
    <XStack flexWrap="wrap" justifyContent="space-between" columnGap={12}>
      <Text variant={variant} color={isTotal ? "text" : "text-muted"}>
        {label}
      </Text>
      <Text variant={variant}>{formatMoney(cents)}</Text>
    </XStack>
  );
}

export function TotalsCard({ totals }: { totals: Totals }) {
  const { t, formatPercent } = useTranslation();
  return (
    <Card gap={4}>
      <AmountRow label={t("common.net")} cents={totals.netCents} />
      <AmountRow label={t("common.vat", { rate: formatPercent(totals.vatRate) })} cents={totals.vatCents} />
      <AmountRow label={t("common.gross")} cents={totals.grossCents} isTotal />
    </Card>
  );
}
