import type { Schemas } from "@luxkontor/api-client";
import { useTranslation } from "@luxkontor/i18n";
import { Text, Touchable, XStack, YStack } from "@luxkontor/ui";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { parseMoney } from "../../pricing/lib/money";
import { ProductThumbnail } from "../../products/components/ProductThumbnail";

interface OrderLineRowProps {
  line: Schemas["OrderLine"];
  thumbnailUrl: string | null | undefined;
}

export function OrderLineRow({ line, thumbnailUrl }: OrderLineRowProps) {
  const { formatMoney, formatNumber } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate("Product", { articleNo: line.articleNo })}>
      <XStack gap={12} paddingHorizontal={14} paddingVertical={10}>
        <ProductThumbnail url={thumbnailUrl} size={44} />
        <YStack flex={1}>
          <Text>{`${formatNumber(line.quantity)} × ${line.name}`}</Text>
          <XStack flexWrap="wrap" justifyContent="space-between" columnGap={8}>
            <Text variant="code">{line.articleNo}</Text>
            <Text>{formatMoney(parseMoney(line.unitNet) * line.quantity)}</Text>
          </XStack>
        </YStack>
      </XStack>
    </Touchable>
  );
}
