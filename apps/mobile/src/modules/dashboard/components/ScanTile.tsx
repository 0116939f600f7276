import { useTranslation } from "@luxkontor/i18n";
import { Card, DarkTheme, Icon, Text, Touchable, XStack, YStack } from "@luxkontor/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";

import { useOpenTab } from "../../../navigation/useAppNavigation";

export function ScanTile() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Touchable onPress={() => openTab("Scan")}>
      <DarkTheme>
        <Card padding={15}>
          <XStack gap={12}>
            <YStack padding={12} borderRadius="control" backgroundColor="accent">
              <Icon icon={ScanBarcode} color="on-accent" size={24} />
            </YStack>
            <YStack flex={1}>
              <Text variant="strong">{t("dashboard.scanTitle")}</Text>
              <Text variant="caption">{t("dashboard.scanHint")}</Text>
            </YStack>
            <Icon icon={ChevronRight} />
          </XStack>
        </Card>
      </DarkTheme>
    </Touchable>
  );
}
