import { TamaguiProvider, Theme, useThemeName } from "@tamagui/core";
import type { PropsWithChildren } from "react";
import { useColorScheme } from "react-native";

import { COLORS, type Colors } from "./colors";
import { tamaguiConfig } from "./tamaguiConfig";

export function ThemeProvider({ children }: PropsWithChildren) {
  const themeName = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      {children}
    </TamaguiProvider>
  );
}

/** Applies the dark theme regardless of the system setting, for example over the camera image. */
export function DarkTheme({ children }: PropsWithChildren) {
  return (
    <Theme name="dark" forceClassName>
      {children}
    </Theme>
  );
}

export function useIsDarkTheme(): boolean {
  return useThemeName() === "dark";
}

/** Returns the current colour values, for components that do not accept tokens. */
export function useColors(): Colors {
  return useIsDarkTheme() ? COLORS.dark : COLORS.light;
}
