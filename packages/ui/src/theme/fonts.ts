import { IBMPlexMono_400Regular } from "@expo-google-fonts/ibm-plex-mono/400Regular";
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_500Medium } from "@expo-google-fonts/ibm-plex-sans/500Medium";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";

/** Android selects a bundled font by family only, so each weight is a family of its own. */
export const FONT_FAMILIES = {
  body: "IBMPlexSans-Regular",
  medium: "IBMPlexSans-Medium",
  semibold: "IBMPlexSans-SemiBold",
  mono: "IBMPlexMono-Regular",
};

export const FONT_SOURCES = {
  [FONT_FAMILIES.body]: IBMPlexSans_400Regular,
  [FONT_FAMILIES.medium]: IBMPlexSans_500Medium,
  [FONT_FAMILIES.semibold]: IBMPlexSans_600SemiBold,
  [FONT_FAMILIES.mono]: IBMPlexMono_400Regular,
};
