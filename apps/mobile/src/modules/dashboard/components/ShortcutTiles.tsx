import { useTranslation } from "@luxkontor/i18n";
import { Card, DarkTheme, Icon, type IconSource, Text, Touchable, XStack, YStack } from "@luxkontor/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ListPlus from "lucide-react-native/icons/list-plus";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import Search from "lucide-react-native/icons/search";

import { useAppNavigation, useOpenTab } from "../../../navigation/useAppNavigation";

interface ShortcutTileProps {
  icon: IconSource;
  title: string;
  hint: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function ShortcutTile({ icon, title, hint, isPrimary, onPress }: ShortcutTileProps) {
  return (
    <Touchable onPress={onPress} style={{ flexGrow: 1 }}>
      <Card flexGrow={1} justifyContent="center" padding={15}>
        <XStack gap={12}>
          <YStack padding={12} borderRadius="control" backgroundColor={isPrimary ? "accent" : "surface-muted"}>
            <Icon icon={icon} color={isPrimary ? "on-accent" : "text"} size={24} />
          </YStack>
          <YStack flex={1}>
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{hint}</Text>
          </YStack>
          <Icon icon={ChevronRight} />
        </XStack>
      </Card>
    </Touchable>
  );
}

export function ScanTile() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <DarkTheme>
      <ShortcutTile
        isPrimary
        icon={ScanBarcode}
        title={t("dashboard.scanTitle")}
        hint={t("dashboard.scanHint")}
        onPress={() => openTab("Scan")}
      />
    </DarkTheme>
  );
}

export function SearchTile() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <ShortcutTile
      icon={Search}
      title={t("dashboard.searchTitle")}
      hint={t("dashboard.searchHint")}
      onPress={() => openTab("Catalog")}
    />
  );
}

export function QuickOrderTile() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ShortcutTile
      icon={ListPlus}
      title={t("cart.quickOrder")}
      hint={t("dashboard.quickOrderHint")}
      onPress={() => navigation.navigate("QuickOrder")}
    />
  );
}
