import { useEffect } from "react";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { useServices } from "../../../runtime/useRuntime";
import { useTrackEvent } from "../../analytics/hooks/useTrackEvent";
import type { CheckoutAttempt } from "../../cart/data/checkoutAttempt";
import { dismissCheckoutOutcome } from "../data/submitCheckout";

/** Replaces the checkout screen with the confirmation of a placed order. Leaving the screen dismisses the outcome. */
export function useOutcomeHandling(attempt: CheckoutAttempt | null | undefined): void {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const trackEvent = useTrackEvent();
  const { mutate: dismissOutcome } = useDataMutation(dismissCheckoutOutcome);

  useEffect(() => {
    if (!attempt || attempt.outcome.status === "pending") return;
    const { outcome, request } = attempt;
    haptics.playFeedback(outcome.status === "placed" ? "success" : "error");
    if (outcome.status === "placed") {
      trackEvent("order_placed", { lineCount: request.lines.length, payment: request.payment });
      navigation.replace("OrderConfirmation", { orderId: outcome.orderId });
    }
    return () => dismissOutcome(request.idempotencyKey);
  }, [attempt, dismissOutcome, haptics, navigation, trackEvent]);
}
