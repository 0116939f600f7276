import { KeyboardAvoider, ToastViewport, YStack } from "@luxkontor/ui";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OnboardingScreen } from "./modules/onboarding/screens/OnboardingScreen";
import { SignInLinkHandler } from "./modules/session/components/SignInLinkHandler";
import { useSettings } from "./modules/settings/hooks/useSettings";
import { useAutomaticSync } from "./modules/sync/hooks/useAutomaticSync";
import { useStorageFullNotice } from "./modules/sync/hooks/useStorageFullNotice";
import { AppNavigation } from "./navigation/AppNavigation";
import { usePendingLink } from "./navigation/usePendingLink";
import { useServices } from "./runtime/useRuntime";

export function AppShell() {
  const { lifecycle } = useServices();
  const { isOnboardingComplete } = useSettings();
  const insets = useSafeAreaInsets();
  const pendingLink = usePendingLink();

  useAutomaticSync();
  useStorageFullNotice();
  useEffect(() => lifecycle.hideSplashScreen(), [lifecycle]);

  return (
    <>
      <StatusBar style="auto" />
      <SignInLinkHandler />
      <YStack flex={1} paddingLeft={insets.left} paddingRight={insets.right} backgroundColor="background">
        <KeyboardAvoider>
          <YStack flex={1}>
            {isOnboardingComplete ? <AppNavigation pendingLink={pendingLink} /> : <OnboardingScreen />}
            <ToastViewport edge="bottom" />
          </YStack>
        </KeyboardAvoider>
      </YStack>
    </>
  );
}
