import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, ListSkeleton, ScrollContent } from "@luxkontor/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import Package from "lucide-react-native/icons/package";
import PackageSearch from "lucide-react-native/icons/package-search";

import { CardList } from "../../../components/CardList";
import { ErrorState } from "../../../components/ErrorState";
import { useOpenTab } from "../../../navigation/useAppNavigation";
import { usePullToRefresh } from "../../../runtime/usePullToRefresh";
import type { Order } from "../data/orders";
import { OrderRow } from "./OrderRow";

interface OrderListProps {
  ordersQuery: UseQueryResult<Order[]>;
  isFiltered: boolean;
  selectedOrderId: string | undefined;
  onSelect: (orderId: string) => void;
  onEndReached: () => void;
}

function EmptyOrderList({ isFiltered }: { isFiltered: boolean }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  if (isFiltered) {
    return <EmptyState icon={PackageSearch} title={t("orders.noMatchTitle")} message={t("orders.noMatchMessage")} />;
  }
  return (
    <EmptyState icon={Package} title={t("orders.emptyTitle")} message={t("orders.emptyMessage")}>
      <Button label={t("orders.openCatalog")} onPress={() => openTab("Catalog")} />
    </EmptyState>
  );
}

export function OrderList({ ordersQuery, isFiltered, selectedOrderId, onSelect, onEndReached }: OrderListProps) {
  const refreshProps = usePullToRefresh(["orders"]);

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
      ListEmptyComponent={<EmptyOrderList isFiltered={isFiltered} />}
    />
  );
}
