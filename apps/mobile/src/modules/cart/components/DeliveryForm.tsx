import { useTranslation } from "@luxkontor/i18n";
import { TextField, type TextFieldProps } from "@luxkontor/ui";
import { useState } from "react";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { MAX_NOTE_LENGTH, MAX_REFERENCE_LENGTH, updateDeliveryDetails } from "../data/deliveryDetails";
import { useDelivery } from "../hooks/useDelivery";
import { AddressPicker } from "./AddressPicker";

/** Shows the typed text until it loses the focus, because value follows only after each keystroke has been saved. */
function AutosaveField({ value, onChangeText, ...props }: TextFieldProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <TextField
      {...props}
      value={typedText ?? value}
      onChangeText={(text) => {
        // The API refuses NUL, which pasted text can contain.
        const validText = text.replaceAll("\0", "");
        setTypedText(validText);
        onChangeText?.(validText);
      }}
      onBlur={() => setTypedText(null)}
    />
  );
}

export function DeliveryForm() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const delivery = useDelivery();
  const { mutate: updateDetails } = useDataMutation(updateDeliveryDetails);

  if (!delivery) return null;
  return (
    <>
      {user?.company && (
        <AddressPicker value={delivery.address} onChange={({ id }) => updateDetails({ addressId: id })} />
      )}
      <AutosaveField
        label={t("cart.reference")}
        placeholder={t("cart.referencePlaceholder")}
        maxLength={MAX_REFERENCE_LENGTH}
        returnKeyType="done"
        value={delivery.reference}
        onChangeText={(reference) => updateDetails({ reference })}
      />
      <AutosaveField
        label={t("cart.note")}
        placeholder={t("cart.notePlaceholder")}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        value={delivery.note}
        onChangeText={(note) => updateDetails({ note })}
      />
    </>
  );
}
