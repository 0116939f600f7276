import { useTranslation } from "@luxkontor/i18n";
import { Button } from "@luxkontor/ui";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useIsOnline } from "../../../runtime/useRuntime";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import type { PricedCartLine } from "../data/pricedCart";
import { useCheckoutAttempt } from "../hooks/useCheckoutAttempt";
import { describeBlocker, findCheckoutBlocker } from "../lib/checkoutBlocker";
import { TotalFooter } from "./TotalFooter";

interface CartFooterProps {
  lines: PricedCartLine[];
  grossCents: number;
  onRemove: (lines: PricedCartLine[]) => void;
}

export function CartFooter({ lines, grossCents, onRemove }: CartFooterProps) {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const blocker = findCheckoutBlocker(lines, user, useIsOnline());
  const attemptStatus = useCheckoutAttempt().data?.outcome.status;

  function openCheckout(): void {
    if (user) navigation.navigate("Checkout");
    else navigation.navigate("SignIn", { reason: "checkout" });
  }

  if (attemptStatus === "pending" || attemptStatus === "placed") {
    return <Button label={t("cart.showOrderStatus")} onPress={openCheckout} />;
  }
  return (
    <TotalFooter grossCents={grossCents} disabledReason={blocker && describeBlocker(blocker, translator)}>
      {blocker === "discontinued" ? (
        <Button
          label={t("cart.removeDiscontinued")}
          onPress={() => onRemove(lines.filter((line) => line.variant?.isActive === false))}
        />
      ) : (
        <Button label={t("cart.checkout")} disabled={blocker !== null} onPress={openCheckout} />
      )}
    </TotalFooter>
  );
}
