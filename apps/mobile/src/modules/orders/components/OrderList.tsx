import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, ListSkeleton, Notice, ScrollContent, YStack } from "@luxkontor/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import PackageSearch from "lucide-react-native/icons/package-search";

import { CardList } from "../../../components/CardList";
import { ErrorState } from "../../../components/ErrorState";
import { FirstSyncBoundary } from "../../../components/FirstSyncBoundary";
import { usePullToRefresh } from "../../../runtime/usePullToRefresh";
import { useIsOnline } from "../../../runtime/useRuntime";
import type { Order } from "../data/orders";
import { OrderRow } from "./OrderRow";

interface OrderListProps {
  ordersQuery: UseQueryResult<Order[]>;
  selectedOrderId: string | undefined;
  onSelect: (orderId: string) => void;
  onEndReached: () => void;
  onResetFilter: () => void;
}

export function OrderList({ ordersQuery, selectedOrderId, onSelect, onEndReached, onResetFilter }: OrderListProps) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(["orders"]);
  const isOnline = useIsOnline();

  if (ordersQuery.isError) return <ErrorState error={ordersQuery.error} onRetry={ordersQuery.refetch} />;
  if (ordersQuery.isPending) {
    return (
      <ScrollContent>
        <ListSkeleton />
      </ScrollContent>
    );
  }
  return (
    <CardList
      {...refreshProps}
      testID="orderList"
      items={ordersQuery.data}
      keyExtractor={(order) => order.id}
      renderRow={(order) => (
        <OrderRow
          order={order}
          showsDate
          isSelected={order.id === selectedOrderId}
          onPress={() => onSelect(order.id)}
        />
      )}
      onEndReached={onEndReached}
      ListHeaderComponent={
        isOnline || ordersQuery.data.length === 0 ? null : (
          <YStack paddingBottom={12}>
            <Notice icon={CloudOff} message={t("orders.offlineHint")} />
          </YStack>
        )
      }
      ListEmptyComponent={
        <FirstSyncBoundary topic="orders">
          <EmptyState icon={PackageSearch} title={t("orders.noMatchTitle")} message={t("orders.noMatchMessage")}>
            <Button variant="secondary" label={t("orders.resetFilter")} onPress={onResetFilter} />
          </EmptyState>
        </FirstSyncBoundary>
      }
    />
  );
}
