import { useTranslation } from "@luxkontor/i18n";
import { Button, HintCard } from "@luxkontor/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Package from "lucide-react-native/icons/package";
import Tag from "lucide-react-native/icons/tag";

import { FirstSyncBoundary } from "../../../components/FirstSyncBoundary";
import { useAppNavigation, useOpenTab } from "../../../navigation/useAppNavigation";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { getAccountStatus } from "../../auth/lib/getAccountStatus";
import { OrderRow } from "../../orders/components/OrderRow";
import { useOrders } from "../../orders/hooks/useOrders";
import { useSignIn } from "../../session/hooks/useSignIn";
import { RECENT_ITEM_COUNT, RecentSection } from "./RecentSection";

const HINT_APPEARANCE = {
  guest: { icon: Tag, tone: "accent" },
  pending: { icon: Clock, tone: "warning" },
  rejected: { icon: CircleAlert, tone: "danger" },
  approved: { icon: Package, tone: "accent" },
} as const;

/** Says what the user has to do, or wait for, before the first order. */
function NoOrdersHint() {
  const { t } = useTranslation();
  const status = getAccountStatus(useCurrentUser());
  const openTab = useOpenTab();
  const signIn = useSignIn();
  return (
    <HintCard
      {...HINT_APPEARANCE[status]}
      title={t(`dashboard.noOrdersTitle_${status}`)}
      message={t(`dashboard.noOrdersMessage_${status}`)}
    >
      {status === "guest" && (
        <Button label={t("dashboard.signIn")} isLoading={signIn.isPending} onPress={signIn.mutate} />
      )}
      {status === "approved" && (
        <Button variant="secondary" label={t("dashboard.browseCatalog")} onPress={() => openTab("Catalog")} />
      )}
    </HintCard>
  );
}

export function RecentOrders() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCustomer = useCurrentUser()?.role === "customer";
  const ordersQuery = useOrders({ limit: RECENT_ITEM_COUNT });
  return (
    <RecentSection
      title={t("orders.title")}
      showAllLabel={t("dashboard.allOrders")}
      onShowAll={() => navigation.navigate("Orders")}
      query={ordersQuery}
      renderRow={(order) => (
        <OrderRow key={order.id} order={order} onPress={() => navigation.navigate("Order", { orderId: order.id })} />
      )}
      emptyState={
        isCustomer ? (
          <FirstSyncBoundary topic="orders" isCompact>
            <NoOrdersHint />
          </FirstSyncBoundary>
        ) : (
          <NoOrdersHint />
        )
      }
    />
  );
}
