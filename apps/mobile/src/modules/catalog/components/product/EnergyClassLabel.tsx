import { useTranslation } from "@luxkontor/i18n";
import { COLORS, Text, XStack, YStack } from "@luxkontor/ui";
import { StyleSheet } from "react-native";
import Svg, { Polygon } from "react-native-svg";

/** The colours of the EU energy label, which do not follow the theme. */
const CLASS_COLORS: Record<string, string> = {
  A: "#00A651",
  B: "#50B848",
  C: "#BFD730",
  D: "#FFF200",
  E: "#FDB913",
  F: "#F37021",
  G: "#ED1C24",
};

export function EnergyClassLabel({ energyClass }: { energyClass: string }) {
  const { t } = useTranslation();
  return (
    <XStack gap={8}>
      <YStack aria-hidden justifyContent="center" width={44} height={28} paddingLeft={10}>
        <Svg viewBox="0 0 44 28" style={StyleSheet.absoluteFill}>
          <Polygon
            points="1,14 13,1 43,1 43,27 13,27"
            fill={CLASS_COLORS[energyClass.charAt(0)] ?? COLORS.light.border}
            stroke={COLORS.light.text}
          />
        </Svg>
        <Text position="relative" variant="heading" color="on-accent" textAlign="center" allowFontScaling={false}>
          {energyClass}
        </Text>
      </YStack>
      <Text variant="caption" flex={1}>
        {t("catalog.energyClass", { energyClass })}
      </Text>
    </XStack>
  );
}
