import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, ScrollContent } from "@luxkontor/ui";
import Package from "lucide-react-native/icons/package";

import { useAppNavigation } from "../../../navigation/useAppNavigation";

export function SignInPrompt() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      <EmptyState icon={Package} title={t("orders.signInTitle")} message={t("orders.signInMessage")}>
        <Button label={t("common.signIn")} onPress={() => navigation.navigate("SignIn", { reason: "order" })} />
      </EmptyState>
    </ScrollContent>
  );
}
