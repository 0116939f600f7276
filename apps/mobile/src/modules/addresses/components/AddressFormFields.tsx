import { useTranslation } from "@luxkontor/i18n";
import { Chip, Text, XStack, YStack } from "@luxkontor/ui";
import { useController, type UseFormReturn } from "react-hook-form";

import { FormTextField } from "../../../components/FormTextField";
import type { AddressFields } from "../data/addresses";
import { ADDRESS_MAX_LENGTHS, findNamedCountry, NAMED_COUNTRIES } from "../lib/addressSchema";

export function AddressFormFields({ form }: { form: UseFormReturn<AddressFields> }) {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const { field: countryField } = useController({ control, name: "country" });
  const isNamedCountry = findNamedCountry(countryField.value) !== undefined;

  const getFieldProps = (name: keyof AddressFields, nextName?: keyof AddressFields) =>
    ({
      control,
      name,
      label: t(`addresses.field_${name}`),
      maxLength: ADDRESS_MAX_LENGTHS[name],
      autoCorrect: false,
      enterKeyHint: nextName ? "next" : "done",
      submitBehavior: nextName ? "submit" : "blurAndSubmit",
      onSubmitEditing: nextName && (() => setFocus(nextName)),
    }) as const;

  return (
    <>
      <FormTextField {...getFieldProps("label", "street")} placeholder={t("addresses.labelPlaceholder")} />
      <FormTextField {...getFieldProps("street", "zip")} autoComplete="street-address" />
      <XStack alignItems="flex-start" gap={12}>
        <YStack flex={2}>
          <FormTextField
            {...getFieldProps("zip", "city")}
            autoComplete="postal-code"
            inputMode={isNamedCountry ? "numeric" : "text"}
          />
        </YStack>
        <YStack flex={3}>
          <FormTextField {...getFieldProps("city")} textContentType="addressCity" />
        </YStack>
      </XStack>
      <YStack gap={2}>
        <Text variant="label">{t("addresses.country")}</Text>
        <XStack role="radiogroup" aria-label={t("addresses.country")} flexWrap="wrap" columnGap={8}>
          {NAMED_COUNTRIES.map(({ code }) => (
            <Chip
              key={code}
              label={t(`addresses.country_${code}`)}
              isSelected={code === countryField.value}
              onPress={() => countryField.onChange(code)}
            />
          ))}
          <Chip
            label={t("addresses.otherCountry")}
            isSelected={!isNamedCountry}
            onPress={() => countryField.onChange("")}
          />
        </XStack>
      </YStack>
      {!isNamedCountry && (
        <FormTextField
          {...getFieldProps("country")}
          autoCapitalize="characters"
          hint={t("addresses.countryCodeHint")}
        />
      )}
    </>
  );
}
