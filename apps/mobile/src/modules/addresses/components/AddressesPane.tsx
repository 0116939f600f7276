import { useTranslation } from "@luxkontor/i18n";
import { Button, ConfirmSheet, Notice, Screen, ScrollContent } from "@luxkontor/ui";
import Plus from "lucide-react-native/icons/plus";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { RefreshControl } from "react-native";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { usePullToRefresh } from "../../../runtime/usePullToRefresh";
import { useIsOnline } from "../../../runtime/useRuntime";
import { type Address, deleteAddress } from "../data/addresses";
import { AddressFormSheet } from "./AddressFormSheet";
import { AddressList } from "./AddressList";

type OpenSheet = { kind: "form"; address?: Address } | { kind: "deletion"; address: Address };

/** The company's addresses, as a screen on a phone and as the account's detail on a tablet. */
export function AddressesPane() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh(["addresses"]);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const deletion = useDataMutation(deleteAddress, { onSuccess: closeSheet });

  return (
    <Screen
      footer={
        <>
          {!isOnline && <Notice icon={WifiOff} message={t("addresses.offlineHint")} />}
          <Button
            icon={Plus}
            label={t("addresses.add")}
            disabled={!isOnline}
            onPress={() => setSheet({ kind: "form" })}
          />
        </>
      }
    >
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        <AddressList
          isEditable={isOnline}
          onEdit={(address) => setSheet({ kind: "form", address })}
          onDelete={(address) => setSheet({ kind: "deletion", address })}
        />
      </ScrollContent>
      {sheet?.kind === "form" && <AddressFormSheet address={sheet.address} onSaved={closeSheet} onClose={closeSheet} />}
      {sheet?.kind === "deletion" && (
        <ConfirmSheet
          title={t("addresses.deleteTitle")}
          message={t("addresses.deleteMessage", { label: sheet.address.label })}
          confirmLabel={t("common.delete")}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate(sheet.address.id)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
