import { useTranslation } from "@luxkontor/i18n";
import { Chip, Notice, Text, XStack, YStack } from "@luxkontor/ui";
import Info from "lucide-react-native/icons/info";
import { useMemo, useState } from "react";

import type { DetailedVariant, ProductDetails } from "../data/productDetails";
import type { Spec } from "../lib/specs";
import { listOptionGroups, type VariantOption } from "../lib/variantOptions";
import { formatAttributeValue, getSpecLabel } from "../lib/variantTexts";

interface VariantPickerProps {
  product: ProductDetails;
  onSelect: (variant: DetailedVariant) => void;
}

export function VariantPicker({ product: { variants, variant }, onSelect }: VariantPickerProps) {
  const translator = useTranslation();
  const groups = useMemo(() => listOptionGroups(variants, variant), [variants, variant]);
  const [lastOption, setLastOption] = useState<VariantOption<DetailedVariant>>();

  function formatSpec(key: string, spec: Spec | undefined): string {
    return spec
      ? formatAttributeValue(key, spec.value, translator, spec.unit)
      : translator.t("products.standardOption");
  }

  function selectOption(option: VariantOption<DetailedVariant>): void {
    setLastOption(option);
    onSelect(option.variant);
  }

  if (groups.length === 0) return null;
  const changedKeys = lastOption?.variant.id === variant.id ? lastOption.changedKeys : [];
  const changes = changedKeys.map((key) => `${getSpecLabel(key, translator)} ${formatSpec(key, variant.specs[key])}`);
  return (
    <YStack gap={8}>
      {groups.map(({ key, options }) => (
        <YStack key={key} gap={2}>
          <Text variant="caption">{getSpecLabel(key, translator)}</Text>
          <XStack role="radiogroup" aria-label={getSpecLabel(key, translator)} flexWrap="wrap" columnGap={8}>
            {options.map((option) => (
              <YStack key={JSON.stringify([option.spec?.value])} maxWidth="100%">
                <Chip
                  label={formatSpec(key, option.spec)}
                  isSelected={option.variant === variant}
                  onPress={() => selectOption(option)}
                />
              </YStack>
            ))}
          </XStack>
        </YStack>
      ))}
      {changes.length > 0 && (
        <Notice
          tone="info"
          icon={Info}
          message={translator.t("products.alsoChanged", { changes: changes.join(", ") })}
        />
      )}
    </YStack>
  );
}
