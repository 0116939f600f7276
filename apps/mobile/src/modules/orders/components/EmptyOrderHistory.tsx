import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, ScrollContent } from "@luxkontor/ui";
import Package from "lucide-react-native/icons/package";
import { RefreshControl } from "react-native";

import { FirstSyncBoundary } from "../../../components/FirstSyncBoundary";
import { useOpenTab } from "../../../navigation/useAppNavigation";
import { usePullToRefresh } from "../../../runtime/usePullToRefresh";

export function EmptyOrderHistory() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const refreshProps = usePullToRefresh(["orders"]);
  return (
    <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
      <FirstSyncBoundary topic="orders">
        <EmptyState icon={Package} title={t("orders.emptyTitle")} message={t("orders.emptyMessage")}>
          <Button label={t("cart.openCatalog")} onPress={() => openTab("Catalog")} />
        </EmptyState>
      </FirstSyncBoundary>
    </ScrollContent>
  );
}
