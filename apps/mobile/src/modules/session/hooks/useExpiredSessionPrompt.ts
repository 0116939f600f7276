import { useEffect } from "react";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useRuntime, useRuntimeState } from "../../../runtime/useRuntime";

/** Opens the sign-in screen once after the server has ended the session. */
export function useExpiredSessionPrompt(): void {
  const navigation = useAppNavigation();
  const { store } = useRuntime();
  const isSessionExpired = useRuntimeState((state) => state.isSessionExpired);

  useEffect(() => {
    if (!isSessionExpired) return;
    store.setState({ isSessionExpired: false });
    navigation.navigate("SignIn", { reason: "expired" });
  }, [isSessionExpired, navigation, store]);
}
