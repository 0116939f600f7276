import type { Schemas } from "@luxkontor/api-client";
import { useTranslation } from "@luxkontor/i18n";
import { Text, Touchable, XStack, YStack } from "@luxkontor/ui";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { BackorderLabel } from "../../cart/components/BackorderLabel";
import { parseMoney } from "../../pricing/lib/money";
import { ProductThumbnail } from "../../products/components/ProductThumbnail";

interface OrderLineRowProps {
  line: Schemas["OrderLine"];
  thumbnailUrl: string | null | undefined;
  showsBackorder?: boolean;
}

export function OrderLineRow({ line, thumbnailUrl, showsBackorder = true }: OrderLineRowProps) {
  const { t, formatMoney, formatNumber } = useTranslation();
  const navigation = useAppNavigation();
  const unitCents = parseMoney(line.unitNet);
  return (
    <Touchable onPress={() => navigation.navigate("Product", { articleNo: line.articleNo })}>
      <XStack gap={12} paddingHorizontal={14} paddingVertical={10}>
        <ProductThumbnail url={thumbnailUrl} size={48} />
        <YStack flex={1} gap={1}>
          <Text>{`${formatNumber(line.quantity)} × ${line.name}`}</Text>
          <Text variant="code">{line.articleNo}</Text>
          <XStack flexWrap="wrap" columnGap={8}>
            <Text variant="caption">{t("common.unitPrice", { price: formatMoney(unitCents) })}</Text>
            <Text variant="strong" marginLeft="auto">
              {formatMoney(unitCents * line.quantity)}
            </Text>
          </XStack>
          {showsBackorder && line.backorderQuantity > 0 && <BackorderLabel backorder={line} />}
        </YStack>
      </XStack>
    </Touchable>
  );
}
