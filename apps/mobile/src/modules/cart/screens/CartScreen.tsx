import { useTranslation } from "@luxkontor/i18n";
import { ListSkeleton, Screen, ScrollContent } from "@luxkontor/ui";

import { ErrorState } from "../../../components/ErrorState";
import { CartContent } from "../components/CartContent";
import { CartNotices } from "../components/CartNotices";
import { EmptyCart } from "../components/EmptyCart";
import { usePricedCart } from "../hooks/usePricedCart";
import { useRemoveCartLines } from "../hooks/useRemoveCartLines";

export function CartScreen() {
  const { t } = useTranslation();
  const cartQuery = usePricedCart();
  const removeLines = useRemoveCartLines();

  if (cartQuery.data?.length) return <CartContent lines={cartQuery.data} onRemove={removeLines} />;
  return (
    <Screen title={t("common.cartTab")}>
      <ScrollContent>
        <CartNotices />
        {cartQuery.isPending && <ListSkeleton hasImages />}
        {cartQuery.isError && <ErrorState error={cartQuery.error} onRetry={cartQuery.refetch} />}
        {cartQuery.isSuccess && <EmptyCart />}
      </ScrollContent>
    </Screen>
  );
}
