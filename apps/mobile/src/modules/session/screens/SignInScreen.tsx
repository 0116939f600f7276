import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, Screen, ScrollContent } from "@luxkontor/ui";
import UserRound from "lucide-react-native/icons/user-round";
import { useEffect } from "react";

import type { ScreenProps } from "../../../navigation/routes";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { useSignIn } from "../hooks/useSignIn";

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const isSignedIn = useCurrentUser() !== null;
  const reason = route.params?.reason ?? "default";

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return (
    <Screen footer={<Button label={t("common.signIn")} isLoading={signIn.isPending} onPress={signIn.mutate} />}>
      <ScrollContent>
        <EmptyState icon={UserRound} title={t("session.signInTitle")} message={t(`session.reason_${reason}`)} />
      </ScrollContent>
    </Screen>
  );
}
