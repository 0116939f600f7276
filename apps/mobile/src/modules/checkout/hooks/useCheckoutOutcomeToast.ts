import { useTranslation } from "@luxkontor/i18n";
import { useShowToast } from "@luxkontor/ui";
import { useEffect } from "react";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useCheckoutAttempt } from "../../cart/hooks/useCheckoutAttempt";
import { describeOutcome } from "../../cart/lib/describeOutcome";

/** Reports the outcome of a checkout that resolves while another screen is shown, for example after a restart. */
export function useCheckoutOutcomeToast(): void {
  const translator = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const outcome = useCheckoutAttempt().data?.outcome;

  useEffect(() => {
    if (!outcome || outcome.status === "pending") return;
    const routeName = navigation.getState().routes.at(-1)?.name;
    if (routeName === "Checkout" || routeName === "OrderConfirmation") return;
    showToast({
      message: describeOutcome(outcome, translator),
      action: { label: translator.t("cart.view"), onPress: () => navigation.navigate("Checkout") },
    });
    return () => showToast(null);
  }, [outcome, navigation, showToast, translator]);
}
