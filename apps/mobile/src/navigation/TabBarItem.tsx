import { type MessageKey, useTranslation } from "@luxkontor/i18n";
import { CountBadge, Icon, type IconSource, Text, Touchable, YStack } from "@luxkontor/ui";
import FolderKanban from "lucide-react-native/icons/folder-kanban";
import LampCeiling from "lucide-react-native/icons/lamp-ceiling";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import ShoppingCart from "lucide-react-native/icons/shopping-cart";

import type { TabParamList } from "./routes";

const TABS: Record<keyof TabParamList, { icon: IconSource; labelKey: MessageKey }> = {
  Dashboard: { icon: LayoutDashboard, labelKey: "common.dashboardTab" },
  Catalog: { icon: LampCeiling, labelKey: "common.catalogTab" },
  Scan: { icon: ScanBarcode, labelKey: "common.scanTab" },
  Projects: { icon: FolderKanban, labelKey: "common.projectsTab" },
  Cart: { icon: ShoppingCart, labelKey: "common.cartTab" },
};

interface TabBarItemProps {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function TabBarItem({ name, isSelected, badgeCount, onPress }: TabBarItemProps) {
  const { t } = useTranslation();
  const label = t(TABS[name].labelKey);
  const color = isSelected ? "text" : "text-muted";
  const background = isSelected ? "surface-muted" : "transparent";
  const isAccented = name === "Scan";
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${t("common.itemCount", { count: badgeCount })}` : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      // The label precedes the badge in reading order, as it does in aria-label.
      style={{ flex: 1, flexDirection: "column-reverse", alignItems: "center", gap: 2 }}
    >
      <Text
        fontFamily={isSelected ? "semibold" : "medium"}
        fontSize={11}
        lineHeight="16px"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </Text>
      <YStack
        alignItems="center"
        justifyContent="center"
        width={52}
        height={32}
        borderRadius="pill"
        backgroundColor={isAccented ? "accent" : background}
      >
        <Icon icon={TABS[name].icon} color={isAccented ? "on-accent" : color} />
        <CountBadge count={badgeCount} />
      </YStack>
    </Touchable>
  );
}
