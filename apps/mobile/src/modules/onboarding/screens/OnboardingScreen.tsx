import { useTranslation } from "@luxkontor/i18n";
import { Button, Screen } from "@luxkontor/ui";

import { getCurrentContext } from "../../../runtime/AppRuntime";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { useRuntime } from "../../../runtime/useRuntime";
import { signIn } from "../../session/data/signIn";
import { updateSettings } from "../../settings/data/settings";

export function OnboardingScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const completeOnboarding = useDataMutation(async (_context, choice: "signIn" | "guest") => {
    if (choice === "signIn" && !(await signIn(runtime))) return;
    await updateSettings(getCurrentContext(runtime), { isOnboardingComplete: true });
  });
  return (
    <Screen
      title={t("common.appName")}
      footer={
        <>
          <Button label={t("common.signIn")} onPress={() => completeOnboarding.mutate("signIn")} />
          <Button
            variant="secondary"
            label={t("session.continueAsGuest")}
            onPress={() => completeOnboarding.mutate("guest")}
          />
        </>
      }
    />
  );
}
