import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { type CheckoutAttempt, readCheckoutAttempt } from "../data/checkoutAttempt";

export function useCheckoutAttempt(): UseQueryResult<CheckoutAttempt | null> {
  return useLocalQuery({ key: ["checkoutAttempt"], topics: ["checkout"], readData: readCheckoutAttempt });
}
