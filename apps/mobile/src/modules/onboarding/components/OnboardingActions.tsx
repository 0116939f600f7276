import { useTranslation } from "@luxkontor/i18n";
import { Button, YStack } from "@luxkontor/ui";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useSignIn } from "../../session/hooks/useSignIn";
import { updateSettings } from "../../settings/data/settings";

/** Either action completes onboarding. */
export function OnboardingActions() {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const continueAsGuest = useDataMutation((context) => updateSettings(context, { isOnboardingComplete: true }));
  return (
    <YStack gap={8}>
      <Button label={t("common.signIn")} isLoading={signIn.isPending} onPress={signIn.mutate} />
      <Button
        variant="secondary"
        label={t("session.continueAsGuest")}
        disabled={signIn.isPending}
        onPress={continueAsGuest.mutate}
      />
    </YStack>
  );
}
