import { useTranslation } from "@luxkontor/i18n";
import { Heading, Icon, type StackProps, Text, useIsTablet, XStack, YStack } from "@luxkontor/ui";
import Calculator from "lucide-react-native/icons/calculator";
import CloudOff from "lucide-react-native/icons/cloud-off";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import { useWindowDimensions } from "react-native";

import { BrandHero } from "../../session/components/BrandHero";

const FEATURES = [
  { name: "scanner", icon: ScanBarcode },
  { name: "projects", icon: Calculator },
  { name: "offline", icon: CloudOff },
] as const;

/** Below this window height, at font scale 1, the features would push the choices out of the viewport. */
const MIN_HEIGHT_FOR_FEATURES = 740;

function FeatureList() {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  return (
    <XStack alignItems="flex-start" gap={isTablet ? 32 : 12} marginTop={isTablet ? 36 : 16}>
      {FEATURES.map(({ name, icon }) => (
        <YStack key={name} alignItems="center" gap={6} width={isTablet ? 116 : 96}>
          <Icon icon={icon} color="accent-text" size={isTablet ? 30 : 24} />
          <Text variant={isTablet ? "control" : "caption"} color="text" textAlign="center" maxFontSizeMultiplier={1.3}>
            {t(`onboarding.feature_${name}`)}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}

export function WelcomeHero(props: StackProps) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isTablet = useIsTablet();
  const titleSize = isTablet ? 52 : 36;
  const taglineSize = isTablet ? 20 : 16;
  return (
    <BrandHero {...props}>
      <Heading variant="title" fontSize={titleSize} lineHeight={`${titleSize + 6}px`} maxFontSizeMultiplier={1.3}>
        {t("common.appName")}
      </Heading>
      <Text fontSize={taglineSize} lineHeight={`${taglineSize + 6}px`} textAlign="center">
        {t("onboarding.tagline")}
      </Text>
      {height / fontScale >= MIN_HEIGHT_FOR_FEATURES && <FeatureList />}
    </BrandHero>
  );
}
