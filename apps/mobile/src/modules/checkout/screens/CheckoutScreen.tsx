import { ListSkeleton, ScrollContent } from "@luxkontor/ui";

import { ErrorState } from "../../../components/ErrorState";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { useCheckoutAttempt } from "../../cart/hooks/useCheckoutAttempt";
import { useDelivery } from "../../cart/hooks/useDelivery";
import { usePricedCart } from "../../cart/hooks/usePricedCart";
import { SignInPrompt } from "../../orders/components/SignInPrompt";
import { CheckoutFlow } from "../components/CheckoutFlow";

export function CheckoutScreen() {
  const user = useCurrentUser();
  const cartQuery = usePricedCart();
  const attemptQuery = useCheckoutAttempt();
  const delivery = useDelivery();
  const failedQuery = [cartQuery, attemptQuery].find((query) => query.isError);

  if (!user) return <SignInPrompt />;
  if (failedQuery) return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
  if (!cartQuery.data || attemptQuery.isPending || !delivery) {
    return (
      <ScrollContent>
        <ListSkeleton />
      </ScrollContent>
    );
  }
  return <CheckoutFlow user={user} cartLines={cartQuery.data} delivery={delivery} />;
}
