import { useTranslation } from "@luxkontor/i18n";
import { styled } from "@tamagui/core";

import { ListCard } from "./Card";
import { XStack, YStack } from "./Stacks";

export const Skeleton = styled(YStack, { height: 14, borderRadius: "badge", backgroundColor: "surface-muted" });

export function ListSkeleton({ rowCount = 4, hasImages = false }: { rowCount?: number; hasImages?: boolean }) {
  const { t } = useTranslation();
  return (
    <YStack role="progressbar" aria-label={t("common.loading")}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <XStack key={index} gap={12} padding={14}>
            {hasImages && <Skeleton width={72} height={72} borderRadius="control" />}
            <YStack flex={1} gap={10}>
              <Skeleton width="70%" height={16} />
              <Skeleton width="45%" />
            </YStack>
          </XStack>
        ))}
      </ListCard>
    </YStack>
  );
}
