import { useTranslation } from "@luxkontor/i18n";
import { ConfirmSheet, IconButton, Section } from "@luxkontor/ui";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import ListX from "lucide-react-native/icons/list-x";
import { useState } from "react";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { TotalsCard } from "../../pricing/components/TotalsCard";
import { calculateTotals, getVatRate } from "../../pricing/lib/priceRules";
import { VariantPickerSheet } from "../../products/components/VariantPickerSheet";
import { setCartQuantities } from "../data/cartEdits";
import { isOrderable, type PricedCartLine } from "../data/pricedCart";
import { useCartStock } from "../hooks/useCartStock";
import { useReplaceVariant } from "../hooks/useReplaceVariant";
import { CartFooter } from "./CartFooter";
import { CartLineRow } from "./CartLineRow";
import { CartNotices } from "./CartNotices";
import { DeliveryForm } from "./DeliveryForm";
import { LinesAndSummary } from "./LinesAndSummary";

interface CartContentProps {
  lines: PricedCartLine[];
  onRemove: (lines: PricedCartLine[]) => void;
}

export function CartContent({ lines, onRemove }: CartContentProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStock = useCartStock(lines);
  const setQuantities = useDataMutation(setCartQuantities);
  const replaceVariant = useReplaceVariant();
  const [editedVariantId, setEditedVariantId] = useState<string | null>(null);
  const [isClearSheetOpen, setIsClearSheetOpen] = useState(false);
  const lineCents = lines.filter(isOrderable).map((line) => line.variant.price.unitCents * line.quantity);
  const totals = calculateTotals(lineCents, getVatRate(useCurrentUser()));

  return (
    <>
      <LinesAndSummary
        title={t("common.cartTab")}
        actions={
          <>
            <IconButton
              variant="circle"
              icon={ClipboardPaste}
              label={t("cart.quickOrder")}
              onPress={() => navigation.navigate("QuickOrder")}
            />
            <IconButton
              variant="circle"
              icon={ListX}
              label={t("cart.clear")}
              onPress={() => setIsClearSheetOpen(true)}
            />
          </>
        }
        header={<CartNotices />}
        lines={lines}
        renderLine={(line) => (
          <CartLineRow
            line={line}
            getStock={getStock}
            onChangeQuantity={(quantity) => setQuantities.mutate([{ variantId: line.variantId, quantity }])}
            onChangeVariant={() => setEditedVariantId(line.variantId)}
            onRemove={() => onRemove([line])}
          />
        )}
        summary={
          <>
            <TotalsCard totals={totals} />
            <Section title={t("cart.delivery")}>
              <DeliveryForm />
            </Section>
          </>
        }
        footer={<CartFooter lines={lines} grossCents={totals.grossCents} onRemove={onRemove} />}
      />
      {isClearSheetOpen && (
        <ConfirmSheet
          title={t("cart.clearTitle")}
          message={t("cart.clearMessage")}
          confirmLabel={t("cart.clearConfirm")}
          onConfirm={() => {
            setIsClearSheetOpen(false);
            onRemove(lines);
          }}
          onClose={() => setIsClearSheetOpen(false)}
        />
      )}
      {editedVariantId !== null && (
        <VariantPickerSheet
          variantId={editedVariantId}
          onSelect={(variant) => {
            replaceVariant({ oldVariantId: editedVariantId, newVariantId: variant.id });
            setEditedVariantId(null);
          }}
          onClose={() => setEditedVariantId(null)}
        />
      )}
    </>
  );
}
