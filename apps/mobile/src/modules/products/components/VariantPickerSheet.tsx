import { useTranslation } from "@luxkontor/i18n";
import { Button, ListSkeleton, Notice, Sheet } from "@luxkontor/ui";
import { useState } from "react";

import { ErrorState } from "../../../components/ErrorState";
import type { PricedVariant } from "../data/pricedVariants";
import { useProductByVariantId } from "../hooks/useProductDetails";
import { DiscontinuedNotice } from "./DiscontinuedNotice";
import { PriceAndStock } from "./PriceAndStock";
import { VariantPicker } from "./VariantPicker";
import { VariantSummary } from "./VariantSummary";

interface VariantPickerSheetProps {
  variantId: string;
  /** Receives an orderable variant other than variantId. The caller closes the sheet. */
  onSelect: (variant: PricedVariant) => void;
  onClose: () => void;
}

/** Lets the user replace a variant with another one of its product, or with its successor. */
export function VariantPickerSheet({ variantId, onSelect, onClose }: VariantPickerSheetProps) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState(variantId);
  const productQuery = useProductByVariantId(selectedId);
  const product = productQuery.data;
  const selectVariant = (variant: PricedVariant): void => setSelectedId(variant.id);

  const applyButton = product && (
    <Button
      label={t("products.applyVariant")}
      disabled={!product.variant.isActive || productQuery.isPlaceholderData}
      onPress={() => (selectedId === variantId ? onClose() : onSelect(product.variant))}
    />
  );
  return (
    <Sheet title={t("products.chooseVariant")} onClose={onClose} footer={applyButton}>
      {productQuery.isPending && <ListSkeleton rowCount={2} />}
      {productQuery.isError && <ErrorState error={productQuery.error} onRetry={productQuery.refetch} />}
      {product === null && <Notice message={t("errors.not_found")} />}
      {product && (
        <>
          <VariantSummary variant={product.variant} />
          {product.variant.isActive ? (
            <PriceAndStock variant={product.variant} />
          ) : (
            <DiscontinuedNotice variant={product.variant} onSelectSuccessor={selectVariant} />
          )}
          <VariantPicker product={product} onSelect={selectVariant} />
        </>
      )}
    </Sheet>
  );
}
