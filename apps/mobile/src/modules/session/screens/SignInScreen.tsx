import { useTranslation } from "@luxkontor/i18n";
import { useEffect } from "react";

import type { ScreenProps } from "../../../navigation/routes";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { SignInPane } from "../components/SignInPane";

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const isSignedIn = useCurrentUser() !== null;
  const reason = route.params?.reason ?? "default";

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return <SignInPane title={t("session.signInTitle")} message={t(`session.reason_${reason}`)} />;
}
