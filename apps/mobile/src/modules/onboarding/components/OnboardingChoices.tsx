import { useTranslation } from "@luxkontor/i18n";
import { ListCard, Text, Touchable, XStack, YStack } from "@luxkontor/ui";

import { AnalyticsConsentRow } from "../../analytics/components/AnalyticsConsentRow";
import { PushPermissionRow } from "../../notifications/components/PushPermissionRow";
import { LanguageSwitch } from "../../settings/components/LanguageSwitch";
import { useLegalLinks } from "../../settings/hooks/useLegalLinks";

export function OnboardingChoices() {
  const { t } = useTranslation();
  const { linkNames, openLink } = useLegalLinks();
  return (
    <YStack>
      <YStack gap={12}>
        <LanguageSwitch />
        <ListCard>
          <AnalyticsConsentRow />
          <PushPermissionRow />
        </ListCard>
      </YStack>
      <XStack flexWrap="wrap" justifyContent="center" minHeight={8}>
        {linkNames.map((name) => (
          <Touchable key={name} role="link" onPress={() => openLink(name)}>
            <XStack minHeight="touch" paddingHorizontal={12}>
              <Text variant="caption" textDecorationLine="underline">
                {t(`onboarding.${name}`)}
              </Text>
            </XStack>
          </Touchable>
        ))}
      </XStack>
    </YStack>
  );
}
