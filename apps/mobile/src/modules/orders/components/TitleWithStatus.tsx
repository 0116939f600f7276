import { useTranslation } from "@luxkontor/i18n";
import { Badge, XStack, YStack } from "@luxkontor/ui";
import type { PropsWithChildren } from "react";
import { useWindowDimensions } from "react-native";

import type { OrderStatus } from "../data/orders";
import { STATUS_APPEARANCE } from "./statusAppearance";

/** At the default font size. */
const MIN_TITLE_WIDTH = 130;

/** Its children are the title. The status badge moves below them when they would get too narrow. */
export function TitleWithStatus({ status, children }: PropsWithChildren<{ status: OrderStatus }>) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <XStack flexWrap="wrap" columnGap={8} rowGap={4}>
      <YStack flexGrow={1} flexShrink={1} flexBasis={MIN_TITLE_WIDTH * fontScale}>
        {children}
      </YStack>
      <Badge tone={STATUS_APPEARANCE[status].tone} label={t(`orders.status_${status}`)} />
    </XStack>
  );
}
