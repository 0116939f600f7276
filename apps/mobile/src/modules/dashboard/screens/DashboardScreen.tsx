import { Screen, ScrollContent, useIsTablet, YStack } from "@luxkontor/ui";
import { RefreshControl } from "react-native";

import { usePullToRefresh } from "../../../runtime/usePullToRefresh";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { PushPermissionPrompt } from "../../notifications/components/PushPermissionPrompt";
import { CatalogSyncStatus } from "../../products/components/CatalogSyncStatus";
import { Columns } from "../components/Columns";
import { DashboardHeader } from "../components/DashboardHeader";
import { FeaturedProducts } from "../components/FeaturedProducts";
import { RecentNotifications } from "../components/RecentNotifications";
import { RecentOrders } from "../components/RecentOrders";
import { RecentProjects } from "../components/RecentProjects";
import { QuickOrderTile, ScanTile, SearchTile } from "../components/ShortcutTiles";

const PHONE_CONTENT_STYLE = { gap: 12, padding: 16, paddingTop: 12 };
const TABLET_CONTENT_STYLE = { gap: 16, maxWidth: 1400, padding: 32, paddingVertical: 20 };
const MIN_COLUMN_WIDTH = 300;

function PhoneSections() {
  return (
    <YStack gap={8}>
      <YStack gap={12}>
        <ScanTile />
        <PushPermissionPrompt />
      </YStack>
      <RecentOrders />
      <RecentProjects />
      <FeaturedProducts screenMargin={PHONE_CONTENT_STYLE.padding} />
    </YStack>
  );
}

function TabletSections() {
  const user = useCurrentUser();
  return (
    <YStack gap={12}>
      <Columns minWidth={MIN_COLUMN_WIDTH}>
        <ScanTile />
        <SearchTile />
        <QuickOrderTile />
      </Columns>
      <PushPermissionPrompt />
      <Columns minWidth={MIN_COLUMN_WIDTH}>
        <RecentOrders />
        <RecentProjects />
        {user && <RecentNotifications />}
      </Columns>
      <FeaturedProducts screenMargin={TABLET_CONTENT_STYLE.padding} />
    </YStack>
  );
}

export function DashboardScreen() {
  const isTablet = useIsTablet();
  const refreshProps = usePullToRefresh(["account", "catalog", "notifications", "orders", "prices", "projects"]);
  return (
    <Screen>
      <ScrollContent
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={isTablet ? TABLET_CONTENT_STYLE : PHONE_CONTENT_STYLE}
      >
        <DashboardHeader />
        {isTablet ? <TabletSections /> : <PhoneSections />}
        <CatalogSyncStatus />
      </ScrollContent>
    </Screen>
  );
}
