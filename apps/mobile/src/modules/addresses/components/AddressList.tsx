import { useTranslation } from "@luxkontor/i18n";
import { EmptyState, IconButton, ListCard, ListRow, ListSkeleton, Text, XStack } from "@luxkontor/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";

import { ErrorState } from "../../../components/ErrorState";
import { FirstSyncBoundary } from "../../../components/FirstSyncBoundary";
import type { Address } from "../data/addresses";
import { useAddresses } from "../hooks/useAddresses";
import { formatAddress } from "../lib/formatAddress";

interface AddressListProps {
  isEditable: boolean;
  onEdit: (address: Address) => void;
  onDelete: (address: Address) => void;
}

export function AddressList({ isEditable, onEdit, onDelete }: AddressListProps) {
  const { t } = useTranslation();
  const addressesQuery = useAddresses();

  if (addressesQuery.isPending) return <ListSkeleton rowCount={2} />;
  if (addressesQuery.isError) return <ErrorState error={addressesQuery.error} onRetry={addressesQuery.refetch} />;
  if (addressesQuery.data.length === 0) {
    return (
      <FirstSyncBoundary topic="addresses">
        <EmptyState icon={MapPin} title={t("addresses.emptyTitle")} message={t("addresses.emptyMessage")} />
      </FirstSyncBoundary>
    );
  }
  return (
    <>
      <ListCard>
        {addressesQuery.data.map((address) => (
          <ListRow
            key={address.id}
            title={address.label}
            description={formatAddress(address, "\n")}
            trailing={
              <XStack marginRight={-10}>
                <IconButton
                  icon={Pencil}
                  label={t("addresses.editNamed", { label: address.label })}
                  disabled={!isEditable}
                  onPress={() => onEdit(address)}
                />
                <IconButton
                  icon={Trash}
                  label={t("addresses.deleteNamed", { label: address.label })}
                  disabled={!isEditable}
                  onPress={() => onDelete(address)}
                />
              </XStack>
            }
          />
        ))}
      </ListCard>
      <Text variant="caption" textAlign="center">
        {t("addresses.companyHint")}
      </Text>
    </>
  );
}
