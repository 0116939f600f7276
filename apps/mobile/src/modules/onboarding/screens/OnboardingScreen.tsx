import { useTranslation } from "@luxkontor/i18n";
import { Heading, type StackProps, Text, useIsTablet, XStack, YStack } from "@luxkontor/ui";
import { StatusBar } from "expo-status-bar";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BrandHero, GRAPHITE } from "../../session/components/BrandHero";
import { OnboardingActions } from "../components/OnboardingActions";
import { OnboardingChoices } from "../components/OnboardingChoices";

const PANEL_RADIUS = 24;

function WelcomeHero({ titleSize, ...props }: StackProps & { titleSize: number }) {
  const { t } = useTranslation();
  return (
    <BrandHero {...props}>
      <Heading variant="title" fontSize={titleSize} lineHeight={`${titleSize + 6}px`} maxFontSizeMultiplier={1.3}>
        {t("common.appName")}
      </Heading>
      <Text textAlign="center">{t("onboarding.tagline")}</Text>
    </BrandHero>
  );
}

function PhoneLayout() {
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <WelcomeHero titleSize={34} flexGrow={1} />
        <YStack
          paddingTop={16}
          paddingHorizontal={16}
          borderTopLeftRadius={PANEL_RADIUS}
          borderTopRightRadius={PANEL_RADIUS}
          backgroundColor="background"
        >
          <OnboardingChoices />
        </YStack>
      </ScrollView>
      <YStack
        paddingTop={8}
        paddingHorizontal={16}
        paddingBottom={Math.max(insets.bottom, 16)}
        backgroundColor="background"
      >
        <OnboardingActions />
      </YStack>
    </>
  );
}

function TabletLayout() {
  const { t } = useTranslation();
  return (
    <XStack flex={1} justifyContent="center" alignItems="stretch">
      <WelcomeHero titleSize={48} flex={1} alignSelf="center" maxHeight="100%" aspectRatio={0.85} paddingBottom={96} />
      <YStack width={460}>
        <ScrollView
          contentContainerStyle={{ flexGrow: 1, justifyContent: "center", paddingVertical: 32, paddingRight: 32 }}
        >
          <YStack gap={16} padding={24} borderRadius={PANEL_RADIUS} backgroundColor="background">
            <YStack gap={4}>
              <Heading variant="subtitle">{t("onboarding.welcome")}</Heading>
              <Text color="text-muted">{t("onboarding.introduction")}</Text>
            </YStack>
            <OnboardingChoices />
            <OnboardingActions />
          </YStack>
        </ScrollView>
      </YStack>
    </XStack>
  );
}

export function OnboardingScreen() {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  return (
    <YStack flex={1} paddingTop={insets.top} style={{ backgroundColor: GRAPHITE }}>
      <StatusBar style="light" />
      {isTablet ? <TabletLayout /> : <PhoneLayout />}
    </YStack>
  );
}
