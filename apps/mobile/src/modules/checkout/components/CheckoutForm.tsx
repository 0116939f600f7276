import type { Schemas } from "@luxkontor/api-client";
import { useTranslation } from "@luxkontor/i18n";
import { Button, Notice, Section, useIsTablet, YStack } from "@luxkontor/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";

import { useIsOnline } from "../../../runtime/useRuntime";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { LinesAndSummary } from "../../cart/components/LinesAndSummary";
import { TotalFooter } from "../../cart/components/TotalFooter";
import type { CheckoutRefusal, DraftLine, OrderDraft } from "../../cart/data/checkoutAttempt";
import type { PricedCartLine } from "../../cart/data/pricedCart";
import { useCartStock } from "../../cart/hooks/useCartStock";
import type { Delivery } from "../../cart/hooks/useDelivery";
import { type Backorder, calculateBackorder } from "../../cart/lib/backorders";
import { describeBlocker, findCheckoutBlocker } from "../../cart/lib/checkoutBlocker";
import { OrderLineRow } from "../../orders/components/OrderLineRow";
import { TotalsCard } from "../../pricing/components/TotalsCard";
import type { CheckoutConfirmation } from "../data/submitCheckout";
import { usePaymentRestrictions } from "../hooks/usePaymentRestrictions";
import { describeRefusal } from "../lib/describeRefusal";
import { DeliverySection } from "./DeliverySection";
import { PaymentOptions } from "./PaymentOptions";

interface CheckoutFormProps {
  cartLines: PricedCartLine[];
  draft: OrderDraft;
  delivery: Delivery;
  payment: Schemas["PaymentMethod"];
  refusal: CheckoutRefusal | undefined;
  onChangePayment: (payment: Schemas["PaymentMethod"]) => void;
  onSubmit: (confirmation: CheckoutConfirmation) => void;
}

export function CheckoutForm({
  cartLines,
  draft,
  delivery,
  payment,
  refusal,
  onChangePayment,
  onSubmit,
}: CheckoutFormProps) {
  const translator = useTranslation();
  const { t } = translator;
  const isTablet = useIsTablet();
  const restrictions = usePaymentRestrictions();
  const blocker = findCheckoutBlocker(cartLines, useCurrentUser(), useIsOnline());
  const getStock = useCartStock(cartLines);
  const getBackorder = (line: DraftLine): Backorder => calculateBackorder(line.quantity, getStock(line.articleNo));
  const backorderCount = draft.lines.filter((line) => getBackorder(line).backorderQuantity > 0).length;
  const variants = new Map(cartLines.map((line) => [line.variantId, line.variant]));

  function findDisabledReason(): string | null {
    if (blocker) return describeBlocker(blocker, translator);
    if (!delivery.address) return t("checkout.addressRequired");
    return restrictions[payment] && t(restrictions[payment]);
  }

  function submitOrder(): void {
    if (delivery.address) onSubmit({ draft, payment, addressId: delivery.address.id });
  }

  const disabledReason = findDisabledReason();
  const options = (
    <>
      <DeliverySection delivery={delivery} />
      <PaymentOptions value={payment} restrictions={restrictions} onChange={onChangePayment} />
    </>
  );
  return (
    <LinesAndSummary
      header={
        <YStack gap={8}>
          {/* The user has already accepted the new prices of total_changed. */}
          {refusal && refusal.code !== "total_changed" && (
            <Notice
              tone="danger"
              icon={CircleAlert}
              title={t("checkout.outcome_refused")}
              message={describeRefusal(refusal, translator)}
            />
          )}
          {backorderCount > 0 && (
            <Notice tone="warning" icon={Clock} message={t("checkout.backorderWarning", { count: backorderCount })} />
          )}
          {!isTablet && options}
          <Section title={t("common.itemCount", { count: draft.lines.length })} />
        </YStack>
      }
      lines={draft.lines}
      renderLine={(line) => (
        <OrderLineRow
          line={{ ...line, ...getBackorder(line) }}
          thumbnailUrl={variants.get(line.variantId)?.thumbnailUrl}
        />
      )}
      summary={
        <>
          {isTablet && options}
          <TotalsCard totals={draft.totals} />
        </>
      }
      footer={
        <TotalFooter grossCents={draft.totals.grossCents} disabledReason={disabledReason}>
          <Button label={t("checkout.placeOrder")} disabled={disabledReason !== null} onPress={submitOrder} />
        </TotalFooter>
      }
    />
  );
}
