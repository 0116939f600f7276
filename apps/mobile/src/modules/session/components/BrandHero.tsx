import { COLORS, DarkTheme, type StackProps, YStack } from "@luxkontor/ui";
import { StyleSheet, View } from "react-native";

import { LuminaireIllustration } from "./LuminaireIllustration";

/** The backdrop of the app icon and the splash screen, in both themes. */
export const GRAPHITE = COLORS.light.text;

/** Shows its children in the light cone of the brand's luminaire. */
export function BrandHero({ children, ...props }: StackProps) {
  return (
    <DarkTheme>
      <YStack
        alignItems="center"
        justifyContent="flex-end"
        paddingTop={108}
        paddingBottom={24}
        paddingHorizontal={16}
        overflow="hidden"
        style={{ backgroundColor: GRAPHITE }}
        {...props}
      >
        <View style={StyleSheet.absoluteFill}>
          <LuminaireIllustration />
        </View>
        <YStack alignItems="center" gap={4} maxWidth={420}>
          {children}
        </YStack>
      </YStack>
    </DarkTheme>
  );
}
