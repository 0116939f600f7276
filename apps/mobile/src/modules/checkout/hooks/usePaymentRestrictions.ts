import { readBody, type Schemas } from "@luxkontor/api-client";
import type { MessageKey } from "@luxkontor/i18n";
import { useQuery } from "@tanstack/react-query";

import { useDataContext, useIsOnline } from "../../../runtime/useRuntime";

const RECHECK_INTERVAL_MS = 15_000;

/** Why each payment method cannot be used; null when it can. */
export type PaymentRestrictions = Record<Schemas["PaymentMethod"], MessageKey | null>;

/** Pay now counts as available until the API says otherwise, because the checkout request checks it again. */
export function usePaymentRestrictions(): PaymentRestrictions {
  const { api, ownerId, user } = useDataContext();
  const reason = useQuery({
    queryKey: [ownerId, "paymentAvailability"],
    queryFn: () => readBody(api.GET("/payment-availability")),
    enabled: useIsOnline() && user?.role === "customer",
    staleTime: 0,
    refetchInterval: (query) => (query.state.data?.reason === "unreachable" ? RECHECK_INTERVAL_MS : false),
  }).data?.reason;

  return {
    invoice: user?.company?.invoiceAllowed ? null : "checkout.refusal_invoice_not_allowed",
    online: reason ? `checkout.payment_${reason}` : null,
  };
}
