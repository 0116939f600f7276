import { useTranslation } from "@luxkontor/i18n";
import { Card, Icon, type IconSource, Text, XStack, YStack } from "@luxkontor/ui";
import CreditCard from "lucide-react-native/icons/credit-card";
import FileText from "lucide-react-native/icons/file-text";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Tag from "lucide-react-native/icons/tag";

import { formatAddress } from "../../addresses/lib/formatAddress";
import type { Order } from "../data/orders";

export const PAYMENT_ICONS: Record<Order["payment"], IconSource> = { invoice: FileText, online: CreditCard };

interface OrderFactsProps {
  order: Pick<Order, "address" | "reference" | "note"> & Partial<Pick<Order, "payment">>;
}

function Fact({ icon, label, value }: { icon: IconSource; label: string; value: string }) {
  if (value === "") return null;
  return (
    <XStack gap={12}>
      <Icon icon={icon} color="text-muted" />
      <YStack flex={1}>
        <Text variant="caption">{label}</Text>
        <Text userSelect="text">{value}</Text>
      </YStack>
    </XStack>
  );
}

export function OrderFacts({ order: { address, reference, note, payment } }: OrderFactsProps) {
  const { t } = useTranslation();
  return (
    <Card gap={12}>
      <Fact icon={MapPin} label={t("cart.address")} value={`${address.label}\n${formatAddress(address)}`} />
      <Fact icon={Tag} label={t("cart.reference")} value={reference} />
      <Fact icon={MessageSquareText} label={t("cart.note")} value={note} />
      {payment && (
        <Fact icon={PAYMENT_ICONS[payment]} label={t("orders.payment")} value={t(`orders.payment_${payment}`)} />
      )}
    </Card>
  );
}
