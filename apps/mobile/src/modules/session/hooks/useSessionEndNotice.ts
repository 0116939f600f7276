import { useTranslation } from "@luxkontor/i18n";
import { useShowToast } from "@luxkontor/ui";
import { useEffect } from "react";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useRuntime, useRuntimeState } from "../../../runtime/useRuntime";

/** Tells the user once why the session has ended. */
export function useSessionEndNotice(): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { store } = useRuntime();
  const reason = useRuntimeState((state) => state.sessionEndReason);

  useEffect(() => {
    if (reason === null) return;
    store.setState({ sessionEndReason: null });
    if (reason === "expired") {
      navigation.navigate("SignIn", { reason });
    } else {
      // The reset unmounts every screen, so that the next person sees no search text or selection of this user.
      navigation.reset({ routes: [{ name: "Tabs" }] });
      showToast({ message: t(`session.ended_${reason}`) });
    }
  }, [navigation, reason, showToast, store, t]);
}
