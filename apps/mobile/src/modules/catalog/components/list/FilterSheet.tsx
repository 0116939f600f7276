import { type MessageKey, useTranslation } from "@luxkontor/i18n";
import {
  Button,
  Chip,
  ListCard,
  SegmentedControl,
  Sheet,
  SwitchRow,
  Text,
  TextField,
  type TextFieldProps,
  XStack,
  YStack,
} from "@luxkontor/ui";
import type { PropsWithChildren } from "react";

import { useLocalQuery } from "../../../../runtime/useLocalQuery";
import { useIsOnline } from "../../../../runtime/useRuntime";
import { formatAttributeValue } from "../../../products/lib/variantTexts";
import { readFilterOptions } from "../../data/searchCatalog";
import { SORT_ORDERS } from "../../data/searchSql";
import type { CatalogSearch } from "../../hooks/useCatalogSearch";
import { EMPTY_FILTER_VALUES, type FilterValues, validateWattage } from "../../lib/filterValues";

const MAX_WATTAGE_LENGTH = 7;

interface FilterControlProps {
  values: FilterValues;
  onChange: (changes: Partial<FilterValues>) => void;
}

function WattageField({ errorKey, ...props }: TextFieldProps & { errorKey: MessageKey | undefined }) {
  const { t } = useTranslation();
  return (
    <YStack flex={1}>
      <TextField
        inputMode="decimal"
        returnKeyType="done"
        maxLength={MAX_WATTAGE_LENGTH}
        placeholder={t("catalog.noLimit")}
        error={errorKey && t(errorKey)}
        {...props}
      />
    </YStack>
  );
}

function WattageFilter({ values, onChange }: FilterControlProps) {
  const { t } = useTranslation();
  return (
    <XStack alignItems="flex-start" gap={12}>
      <WattageField
        label={t("catalog.minWattage")}
        value={values.minWattageText}
        errorKey={validateWattage(values.minWattageText)}
        onChangeText={(minWattageText) => onChange({ minWattageText })}
      />
      <WattageField
        label={t("catalog.maxWattage")}
        value={values.maxWattageText}
        errorKey={validateWattage(values.maxWattageText, values.minWattageText)}
        onChangeText={(maxWattageText) => onChange({ maxWattageText })}
      />
    </XStack>
  );
}

function ChipGroup({ label, role, children }: PropsWithChildren<{ label: string; role: "group" | "radiogroup" }>) {
  return (
    <YStack gap={2}>
      <Text variant="label">{label}</Text>
      <XStack role={role} aria-label={label} flexWrap="wrap" columnGap={8}>
        {children}
      </XStack>
    </YStack>
  );
}

function SpecFilters({ values, onChange }: FilterControlProps) {
  const translator = useTranslation();
  const { t } = translator;
  const optionsQuery = useLocalQuery({ key: ["filterOptions"], topics: ["catalog"], readData: readFilterOptions });
  const { ipRatings = [], colorTemperatures = [] } = optionsQuery.data ?? {};

  function toggleColorTemperature(kelvins: number): void {
    const selection = new Set(values.colorTemperatures);
    if (!selection.delete(kelvins)) selection.add(kelvins);
    onChange({ colorTemperatures: [...selection] });
  }

  return (
    <>
      {ipRatings.length > 0 && (
        <ChipGroup role="radiogroup" label={t("catalog.minIpRating")}>
          {[undefined, ...ipRatings].map((minIpRating) => (
            <Chip
              key={minIpRating ?? "any"}
              label={minIpRating ?? t("catalog.noLimit")}
              isSelected={values.minIpRating === minIpRating}
              onPress={() => onChange({ minIpRating })}
            />
          ))}
        </ChipGroup>
      )}
      {colorTemperatures.length > 0 && (
        <ChipGroup role="group" label={t("products.spec_colorTemperature")}>
          {colorTemperatures.map((kelvins) => (
            <Chip
              key={kelvins}
              role="checkbox"
              label={formatAttributeValue("colorTemperature", kelvins, translator)}
              isSelected={values.colorTemperatures.includes(kelvins)}
              onPress={() => toggleColorTemperature(kelvins)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

function StockFilter({ values, onChange }: FilterControlProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <YStack gap={6}>
      <ListCard>
        <SwitchRow
          title={t("catalog.inStockOnly")}
          value={values.isInStockOnly && isOnline}
          disabled={!isOnline}
          onChange={(isInStockOnly) => onChange({ isInStockOnly })}
        />
      </ListCard>
      {!isOnline && <Text variant="caption">{t("catalog.inStockUnavailable")}</Text>}
    </YStack>
  );
}

/** Applies each change at once, so that its button can show the number of results. */
export function FilterSheet({ search, onClose }: { search: CatalogSearch; onClose: () => void }) {
  const { t } = useTranslation();
  const { criteria, updateCriteria } = search;
  const controlProps: FilterControlProps = {
    values: criteria.filterValues,
    onChange: (changes) => updateCriteria({ filterValues: { ...criteria.filterValues, ...changes } }),
  };

  const footer = (
    <XStack flexWrap="wrap" gap={8}>
      <Button
        variant="secondary"
        label={t("catalog.resetFilters")}
        onPress={() => updateCriteria({ filterValues: EMPTY_FILTER_VALUES, sortOrder: "relevance" })}
        style={{ flexGrow: 1 }}
      />
      <Button
        label={t("catalog.showResults", { count: search.resultCount })}
        isLoading={search.stockFilterStatus === "pending"}
        onPress={onClose}
        style={{ flexGrow: 3, maxWidth: "100%" }}
      />
    </XStack>
  );
  return (
    <Sheet title={t("catalog.filters")} onClose={onClose} footer={footer}>
      <YStack gap={6}>
        <Text variant="label">{t("catalog.sortOrder")}</Text>
        <SegmentedControl
          options={SORT_ORDERS.map((value) => ({ value, label: t(`catalog.sort_${value}`) }))}
          value={criteria.sortOrder}
          onChange={(sortOrder) => updateCriteria({ sortOrder })}
        />
      </YStack>
      <WattageFilter {...controlProps} />
      <SpecFilters {...controlProps} />
      <StockFilter {...controlProps} />
    </Sheet>
  );
}
