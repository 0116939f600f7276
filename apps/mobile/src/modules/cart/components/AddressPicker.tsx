import { useTranslation } from "@luxkontor/i18n";
import { Button, ListCard, ListRow, RadioRow, Sheet, YStack } from "@luxkontor/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { AddressFormSheet } from "../../addresses/components/AddressFormSheet";
import type { Address } from "../../addresses/data/addresses";
import { useAddresses } from "../../addresses/hooks/useAddresses";
import { formatAddress } from "../../addresses/lib/formatAddress";

interface AddressPickerProps {
  value: Address | null;
  onChange: (address: Address) => void;
}

export function AddressPicker({ value, onChange }: AddressPickerProps) {
  const { t } = useTranslation();
  const { data: addresses = [] } = useAddresses();
  const [openSheet, setOpenSheet] = useState<"list" | "form" | null>(null);

  function selectAddress(address: Address): void {
    onChange(address);
    setOpenSheet(null);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={MapPin}
          title={value?.label ?? t("cart.chooseAddress")}
          description={value ? formatAddress(value) : undefined}
          onPress={() => setOpenSheet(addresses.length > 0 ? "list" : "form")}
        />
      </ListCard>
      {openSheet === "list" && (
        <Sheet
          title={t("cart.address")}
          onClose={() => setOpenSheet(null)}
          footer={
            <Button variant="secondary" icon={Plus} label={t("cart.addAddress")} onPress={() => setOpenSheet("form")} />
          }
        >
          <YStack role="radiogroup">
            <ListCard>
              {addresses.map((address) => (
                <RadioRow
                  key={address.id}
                  title={address.label}
                  description={formatAddress(address)}
                  isChecked={address.id === value?.id}
                  onPress={() => selectAddress(address)}
                />
              ))}
            </ListCard>
          </YStack>
        </Sheet>
      )}
      {openSheet === "form" && <AddressFormSheet onSaved={selectAddress} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
