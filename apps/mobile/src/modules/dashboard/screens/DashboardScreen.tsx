import { Screen, ScrollContent, useIsTablet, YStack } from "@luxkontor/ui";
import { RefreshControl } from "react-native";

import { usePullToRefresh } from "../../../runtime/usePullToRefresh";
import { PushPermissionPrompt } from "../../notifications/components/PushPermissionPrompt";
import { DashboardHeader } from "../components/DashboardHeader";
import { RecentOrders } from "../components/RecentOrders";
import { ScanTile } from "../components/ScanTile";

const PHONE_CONTENT_STYLE = { gap: 12, paddingTop: 12 };
const TABLET_CONTENT_STYLE = { gap: 16, maxWidth: 1120, padding: 32 };

export function DashboardScreen() {
  const isTablet = useIsTablet();
  const refreshProps = usePullToRefresh(["account", "catalog", "notifications", "orders", "prices"]);
  const columnProps = isTablet ? { flex: 1, flexBasis: 0 } : {};
  return (
    <Screen>
      <ScrollContent
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={isTablet ? TABLET_CONTENT_STYLE : PHONE_CONTENT_STYLE}
      >
        <DashboardHeader />
        <ScanTile />
        <PushPermissionPrompt />
        <YStack flexDirection={isTablet ? "row" : "column"} columnGap={24} rowGap={8} marginTop={-4}>
          <YStack {...columnProps}>
            <RecentOrders />
          </YStack>
        </YStack>
      </ScrollContent>
    </Screen>
  );
}
