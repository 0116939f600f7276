import { useTranslation } from "@luxkontor/i18n";
import { ListCard, Text, XStack } from "@luxkontor/ui";

import type { ProductDetails } from "../../../products/data/productDetails";
import { sortSpecKeys } from "../../../products/lib/specs";
import { formatAttributeValue, getSpecLabel } from "../../../products/lib/variantTexts";
import { DatasheetRow } from "./DatasheetRow";

function SpecRow({ label, value }: { label: string; value: string }) {
  return (
    <XStack flexWrap="wrap" columnGap={16} paddingHorizontal={14} paddingVertical={11}>
      <Text color="text-muted" maxWidth="100%">
        {label}
      </Text>
      <Text flexGrow={1} maxWidth="100%" textAlign="right" userSelect="text">
        {value}
      </Text>
    </XStack>
  );
}

export function SpecTable({ product: { datasheetUrl, variant } }: { product: ProductDetails }) {
  const translator = useTranslation();
  const { t } = translator;
  return (
    <ListCard>
      {datasheetUrl ? <DatasheetRow url={datasheetUrl} variant={variant} /> : null}
      {sortSpecKeys(Object.keys(variant.specs)).map((key) => {
        const { value = "", unit } = variant.specs[key] ?? {};
        const label = getSpecLabel(key, translator);
        return <SpecRow key={key} label={label} value={formatAttributeValue(key, value, translator, unit)} />;
      })}
      {variant.eprelId ? <SpecRow label={t("catalog.eprelId")} value={variant.eprelId} /> : null}
      {variant.ean ? <SpecRow label={t("catalog.ean")} value={variant.ean} /> : null}
    </ListCard>
  );
}
