import { useTranslation } from "@luxkontor/i18n";
import { type UseMutationResult, useQuery } from "@tanstack/react-query";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useDataContext, useIsAppActive } from "../../../runtime/useRuntime";
import type { Order } from "../data/orders";
import { fetchPaymentResult, openPaymentPage, type PaymentLink } from "../data/payment";

const POLL_INTERVAL_MS = 3000;

/** Polls order while it awaits its payment, for networks that block the WebSocket. */
export function usePaymentPolling(order: Order): void {
  const context = useDataContext();
  useQuery({
    queryKey: [context.ownerId, "paymentResult", order.id],
    queryFn: () => fetchPaymentResult(context, order.id),
    enabled: useIsAppActive() && order.status === "pending_payment",
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useOpenPaymentPage(): UseMutationResult<void, Error, PaymentLink> {
  const { language } = useTranslation();
  return useDataMutation((context, link: PaymentLink) => openPaymentPage(context, link, language));
}
