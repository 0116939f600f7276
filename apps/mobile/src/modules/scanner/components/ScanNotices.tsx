import { useTranslation } from "@luxkontor/i18n";
import { Card, Icon, ListRow, Text, useColors, XStack, YStack } from "@luxkontor/ui";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ListPlus from "lucide-react-native/icons/list-plus";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import { ActivityIndicator } from "react-native";

import { useRecentScans } from "../hooks/useScanData";

export function ScanHint({ isBatchMode }: { isBatchMode: boolean }) {
  const { t } = useTranslation();
  return (
    <XStack gap={12}>
      <YStack padding={11} borderRadius="control" backgroundColor="accent-surface">
        <Icon icon={isBatchMode ? ListPlus : ScanBarcode} color="accent-text" />
      </YStack>
      <YStack flex={1}>
        <Text variant="strong">{t(isBatchMode ? "scanner.batchHintTitle" : "scanner.singleHintTitle")}</Text>
        <Text variant="caption">{t(isBatchMode ? "scanner.batchHint" : "scanner.singleHint")}</Text>
      </YStack>
    </XStack>
  );
}

export function SyncIndicator() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <XStack gap={10} padding={12} borderRadius="control" backgroundColor="surface" aria-live="polite">
      <ActivityIndicator color={colors.accent} aria-hidden />
      <Text variant="control" flexShrink={1}>
        {t("scanner.updatingCatalog")}
      </Text>
    </XStack>
  );
}

/** Appears when a catalog sync has delivered a product for a code that was missed before. */
export function FoundLaterNotice({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const count = useRecentScans().data?.filter((scan) => scan.status === "foundLater").length;
  if (!count) return null;
  return (
    <Card padding={0}>
      <ListRow icon={CircleCheck} color="success" title={t("scanner.foundLater", { count })} onPress={onPress} />
    </Card>
  );
}
