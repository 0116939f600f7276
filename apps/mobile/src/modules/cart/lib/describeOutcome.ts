import type { Translator } from "@luxkontor/i18n";

import type { CheckoutOutcome } from "../data/checkoutAttempt";

export function describeOutcome(outcome: CheckoutOutcome, { t }: Translator): string {
  if (outcome.status === "placed") return t("checkout.outcome_placed", { number: outcome.orderNumber });
  return t(`checkout.outcome_${outcome.status}`);
}
