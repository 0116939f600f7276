import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useTranslation } from "@luxkontor/i18n";
import { useForm } from "react-hook-form";

import { FormSheet } from "../../../components/FormSheet";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { type Address, type AddressFields, createAddress, updateAddress } from "../data/addresses";
import { addressSchema } from "../lib/addressSchema";
import { AddressFormFields } from "./AddressFormFields";

const EMPTY_FIELDS: AddressFields = { label: "", street: "", zip: "", city: "", country: "DE" };

interface AddressFormSheetProps {
  /** Absent for a new address. */
  address?: Address;
  /** Called when the server and the device have stored the address. The parent then unmounts the sheet. */
  onSaved: (address: Address) => void;
  onClose: () => void;
}

export function AddressFormSheet({ address, onSaved, onClose }: AddressFormSheetProps) {
  const { t } = useTranslation();
  const form = useForm<AddressFields>({
    resolver: standardSchemaResolver(addressSchema),
    defaultValues: address ?? EMPTY_FIELDS,
  });
  const saveAddress = useDataMutation(
    (context, fields: AddressFields) =>
      address ? updateAddress(context, address.id, fields) : createAddress(context, fields),
    { onSuccess: (savedAddress) => onSaved(savedAddress), onError: undefined },
  );
  const submitForm = form.handleSubmit((fields) => saveAddress.mutate(fields));

  return (
    <FormSheet
      title={t(address ? "addresses.edit" : "addresses.add")}
      isDirty={form.formState.isDirty}
      isSaving={saveAddress.isPending}
      error={saveAddress.error}
      onSave={() => void submitForm()}
      onClose={onClose}
    >
      <AddressFormFields form={form} />
    </FormSheet>
  );
}
