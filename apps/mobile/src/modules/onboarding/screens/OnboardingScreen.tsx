import { useTranslation } from "@luxkontor/i18n";
import { Heading, Text, useIsTablet, XStack, YStack } from "@luxkontor/ui";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GRAPHITE } from "../../session/components/BrandHero";
import { OnboardingActions } from "../components/OnboardingActions";
import { OnboardingChoices } from "../components/OnboardingChoices";
import { WelcomeHero } from "../components/WelcomeHero";

const PANEL_RADIUS = 24;
const PANEL_WIDTH = 480;

function Introduction() {
  const { t } = useTranslation();
  return (
    <YStack gap={8} paddingVertical={24}>
      <Heading variant="title">{t("onboarding.welcome")}</Heading>
      <Text color="text-muted">{t("onboarding.introduction")}</Text>
    </YStack>
  );
}

function CenteredColumn({ children }: PropsWithChildren) {
  return (
    <YStack alignSelf="center" width="100%" maxWidth={PANEL_WIDTH} paddingHorizontal={16}>
      {children}
    </YStack>
  );
}

function StackedLayout() {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <WelcomeHero flexGrow={1} paddingBottom={isTablet ? 48 : 20} />
        <YStack
          paddingTop={16}
          borderTopLeftRadius={PANEL_RADIUS}
          borderTopRightRadius={PANEL_RADIUS}
          backgroundColor="background"
        >
          <CenteredColumn>
            {isTablet && <Introduction />}
            <OnboardingChoices />
          </CenteredColumn>
        </YStack>
      </ScrollView>
      <YStack paddingTop={4} paddingBottom={Math.max(insets.bottom, isTablet ? 48 : 16)} backgroundColor="background">
        <CenteredColumn>
          <OnboardingActions />
        </CenteredColumn>
      </YStack>
    </>
  );
}

function SplitLayout() {
  const insets = useSafeAreaInsets();
  return (
    <XStack flex={1} alignItems="stretch">
      <WelcomeHero flex={1} paddingBottom={120} />
      <YStack
        width={PANEL_WIDTH}
        marginTop={24}
        marginRight={24}
        marginBottom={Math.max(insets.bottom, 24)}
        borderRadius={PANEL_RADIUS}
        backgroundColor="background"
      >
        <ScrollView
          contentContainerStyle={{ flexGrow: 1, justifyContent: "center", paddingHorizontal: 40, paddingBottom: 24 }}
        >
          <Introduction />
          <OnboardingChoices />
          <OnboardingActions />
        </ScrollView>
      </YStack>
    </XStack>
  );
}

export function OnboardingScreen() {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const { width, height } = useWindowDimensions();
  return (
    <YStack flex={1} paddingTop={insets.top} style={{ backgroundColor: GRAPHITE }}>
      <StatusBar style="light" />
      {isTablet && width > height ? <SplitLayout /> : <StackedLayout />}
    </YStack>
  );
}
