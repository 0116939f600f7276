import { useTranslation } from "@luxkontor/i18n";
import { Button, Notice, YStack } from "@luxkontor/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useCheckoutAttempt } from "../hooks/useCheckoutAttempt";
import { describeOutcome } from "../lib/describeOutcome";

const APPEARANCES = {
  pending: { tone: "warning", icon: Clock },
  placed: { tone: "success", icon: CircleCheck },
  refused: { tone: "danger", icon: CircleAlert },
} as const;

/** Reports a checkout that is unresolved or whose outcome the user has not opened. */
export function CheckoutStatusNotice() {
  const translator = useTranslation();
  const navigation = useAppNavigation();
  const outcome = useCheckoutAttempt().data?.outcome;

  if (!outcome) return null;
  return (
    <YStack paddingBottom={12}>
      <Notice {...APPEARANCES[outcome.status]} message={describeOutcome(outcome, translator)}>
        <Button
          variant="link"
          label={translator.t("cart.showDetails")}
          onPress={() => navigation.navigate("Checkout")}
          style={{ alignSelf: "flex-start", marginTop: -6, marginBottom: -12 }}
        />
      </Notice>
    </YStack>
  );
}
