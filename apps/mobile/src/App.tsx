import { LanguageContext } from "@luxkontor/i18n";
import { FONT_SOURCES, ThemeProvider, ToastProvider } from "@luxkontor/ui";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppShell } from "./AppShell";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { createRuntime } from "./createRuntime";
import { SettingsProvider } from "./modules/settings/components/SettingsProvider";
import type { AppServices } from "./platform/AppServices";
import type { AppRuntime } from "./runtime/AppRuntime";
import { RuntimeContext } from "./runtime/useRuntime";

interface AppProps {
  services: AppServices;
}

function RuntimeLoader({ services }: AppProps) {
  const [result, setResult] = useState<{ runtime?: AppRuntime; error?: Error }>({});

  useEffect(() => {
    createRuntime(services).then(
      (runtime) => setResult({ runtime }),
      (error: Error) => setResult({ error }),
    );
  }, [services]);

  if (result.error) throw result.error;
  if (!result.runtime) return null;
  return (
    <RuntimeContext value={result.runtime}>
      <QueryClientProvider client={result.runtime.queryClient}>
        <SettingsProvider>
          <ToastProvider>
            <AppShell />
          </ToastProvider>
        </SettingsProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

export function App({ services }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error, the app continues with the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <LanguageContext value={services.device.language}>
            <ErrorBoundary onError={() => services.lifecycle.hideSplashScreen()}>
              <RuntimeLoader services={services} />
            </ErrorBoundary>
          </LanguageContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
