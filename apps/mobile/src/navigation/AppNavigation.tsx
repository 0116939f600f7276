import { FONT_FAMILIES, useColors, useIsDarkTheme } from "@luxkontor/ui";
import { NavigationContainer, type Theme, useNavigationContainerRef } from "@react-navigation/native";
import { useMemo } from "react";

import { useTrackScreenView } from "../modules/analytics/hooks/useTrackScreenView";
import { NotificationHost } from "../modules/notifications/components/NotificationHost";
import { useServices } from "../runtime/useRuntime";
import { createLinkingOptions } from "./linking";
import { RootNavigator } from "./RootNavigator";
import type { RootStackParamList } from "./routes";

const FONTS: Theme["fonts"] = {
  regular: { fontFamily: FONT_FAMILIES.body, fontWeight: "normal" },
  medium: { fontFamily: FONT_FAMILIES.semibold, fontWeight: "normal" },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: "normal" },
  heavy: { fontFamily: FONT_FAMILIES.semibold, fontWeight: "normal" },
};

function useNavigationTheme(): Theme {
  const dark = useIsDarkTheme();
  const { text, background, border } = useColors();
  return useMemo(
    () => ({
      dark,
      fonts: FONTS,
      colors: { primary: text, text, notification: text, background, card: background, border },
    }),
    [dark, text, background, border],
  );
}

export function AppNavigation({ pendingLink }: { pendingLink: string | null }) {
  const services = useServices();
  const theme = useNavigationTheme();
  const linking = useMemo(() => createLinkingOptions(services, pendingLink), [services, pendingLink]);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const trackScreenView = useTrackScreenView(navigationRef);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      ref={navigationRef}
      onReady={trackScreenView}
      onStateChange={trackScreenView}
    >
      <RootNavigator />
      <NotificationHost navigation={navigationRef} />
    </NavigationContainer>
  );
}
