import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, Notice, ScrollContent } from "@luxkontor/ui";
import PackageX from "lucide-react-native/icons/package-x";
import { useState } from "react";

import { useOpenTab } from "../../../navigation/useAppNavigation";
import type { User } from "../../../runtime/DataContext";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { EmptyCart } from "../../cart/components/EmptyCart";
import type { PricedCartLine } from "../../cart/data/pricedCart";
import { useCheckoutAttempt } from "../../cart/hooks/useCheckoutAttempt";
import type { Delivery } from "../../cart/hooks/useDelivery";
import { getVatRate } from "../../pricing/lib/priceRules";
import { submitCheckout } from "../data/submitCheckout";
import { useOutcomeHandling } from "../hooks/useOutcomeHandling";
import { createOrderDraft, hasDraftChanged } from "../lib/orderDraft";
import { CheckoutForm } from "./CheckoutForm";
import { DraftChanges } from "./DraftChanges";
import { SubmissionStatus } from "./SubmissionStatus";

interface CheckoutFlowProps {
  user: User;
  cartLines: PricedCartLine[];
  delivery: Delivery;
}

/** Chooses the step of the checkout. Mount it after the checkout attempt has loaded, which sets its initial state. */
export function CheckoutFlow({ user, cartLines, delivery }: CheckoutFlowProps) {
  const { t, language } = useTranslation();
  const openTab = useOpenTab();
  const { data: attempt, isFetching: isReadingAttempt } = useCheckoutAttempt();
  const submission = useDataMutation(submitCheckout);
  const refusal = attempt?.outcome.status === "refused" ? attempt.outcome.refusal : undefined;
  const draft = createOrderDraft(cartLines, { language, vatRate: getVatRate(user), refusal });
  const [acceptedDraft, setAcceptedDraft] = useState(attempt?.draft ?? draft);
  const [payment, setPayment] = useState(
    attempt?.request.payment ?? (user.company?.invoiceAllowed ? "invoice" : "online"),
  );
  const discontinuedArticleNos = cartLines.flatMap(({ variant }) =>
    variant?.isActive === false ? [variant.articleNo] : [],
  );
  useOutcomeHandling(attempt);

  if (submission.isPending || isReadingAttempt || (attempt && !refusal)) return <SubmissionStatus />;
  if (cartLines.length === 0) {
    return (
      <ScrollContent>
        <Notice tone="warning" message={t("checkout.cartEmptied")} />
        <EmptyCart />
      </ScrollContent>
    );
  }
  if (discontinuedArticleNos.length > 0) {
    const message = t("checkout.refusal_article_unavailable", { articleNos: discontinuedArticleNos.join(", ") });
    return (
      <ScrollContent>
        <EmptyState icon={PackageX} title={t("checkout.outcome_refused")} message={message}>
          <Button label={t("checkout.backToCart")} onPress={() => openTab("Cart")} />
        </EmptyState>
      </ScrollContent>
    );
  }
  if (hasDraftChanged(acceptedDraft, draft)) {
    return (
      <DraftChanges
        oldDraft={acceptedDraft}
        newDraft={draft}
        onAccept={() => setAcceptedDraft(draft)}
        onCancel={() => openTab("Cart")}
      />
    );
  }
  return (
    <CheckoutForm
      cartLines={cartLines}
      draft={draft}
      delivery={delivery}
      payment={payment}
      refusal={refusal}
      onChangePayment={setPayment}
      onSubmit={submission.mutate}
    />
  );
}
