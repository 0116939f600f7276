import { useTranslation } from "@luxkontor/i18n";
import { Screen, SearchField, SplitView, useIsTablet, YStack } from "@luxkontor/ui";
import { useState } from "react";

import type { ScreenProps } from "../../../navigation/routes";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { EmptyOrderHistory } from "../components/EmptyOrderHistory";
import { OrderList } from "../components/OrderList";
import { OrderPane } from "../components/OrderPane";
import { OrderStatusFilter } from "../components/OrderStatusFilter";
import { SignInPrompt } from "../components/SignInPrompt";
import type { OrderStatus } from "../data/orders";
import { useOrders } from "../hooks/useOrders";

const PAGE_SIZE = 50;

export function OrdersScreen({ navigation }: ScreenProps<"Orders">) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isTablet = useIsTablet();
  const [searchText, setSearchText] = useState("");
  const [status, setStatus] = useState<OrderStatus>();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [pressedOrderId, setPressedOrderId] = useState<string>();
  const ordersQuery = useOrders({ searchText, status, limit });
  const isHistoryEmpty = useOrders({ limit: 1 }).data?.length === 0;
  const selectedOrderId = isTablet ? (pressedOrderId ?? ordersQuery.data?.[0]?.id) : undefined;

  function selectOrder(orderId: string): void {
    setPressedOrderId(orderId);
    if (!isTablet) navigation.navigate("Order", { orderId });
  }

  function loadNextPage(): void {
    if (ordersQuery.data?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  function resetFilter(): void {
    setSearchText("");
    setStatus(undefined);
  }

  if (!user) return <SignInPrompt />;
  if (isHistoryEmpty) return <EmptyOrderHistory />;
  return (
    <SplitView
      list={
        <Screen>
          <YStack paddingHorizontal={16} paddingTop={8}>
            <SearchField value={searchText} onChangeText={setSearchText} placeholder={t("orders.searchPlaceholder")} />
          </YStack>
          <OrderStatusFilter value={status} onChange={setStatus} />
          <OrderList
            ordersQuery={ordersQuery}
            selectedOrderId={selectedOrderId}
            onSelect={selectOrder}
            onEndReached={loadNextPage}
            onResetFilter={resetFilter}
          />
        </Screen>
      }
      detail={selectedOrderId !== undefined && <OrderPane key={selectedOrderId} orderId={selectedOrderId} />}
    />
  );
}
