import { useTranslation } from "@luxkontor/i18n";
import { Badge, Heading, IconButton, Text, type Tone, XStack, YStack } from "@luxkontor/ui";
import UserRound from "lucide-react-native/icons/user-round";
import { useSyncExternalStore } from "react";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useIsOnline, useServices } from "../../../runtime/useRuntime";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { type AccountStatus, getAccountStatus } from "../../auth/lib/getAccountStatus";
import { NotificationBell } from "../../notifications/components/NotificationBell";
import { getGreetingKey } from "../lib/getGreetingKey";

const STATUS_TONES: Record<AccountStatus, Tone> = {
  guest: "neutral",
  pending: "warning",
  rejected: "danger",
  approved: "success",
};

/** Reads the clock again when the app resumes. */
function useCurrentHour(): number {
  return useSyncExternalStore(useServices().lifecycle.onActiveChange, () => new Date().getHours());
}

export function DashboardHeader() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const greeting = t(getGreetingKey(useCurrentHour()));
  const status = getAccountStatus(user);

  return (
    <YStack gap={6}>
      <XStack alignItems="flex-start" gap={8}>
        <YStack flex={1}>
          <Text variant="caption">{user ? `${greeting},` : greeting}</Text>
          <Heading variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {user?.displayName ?? t("dashboard.welcome")}
          </Heading>
        </YStack>
        <NotificationBell />
        <IconButton
          variant="circle"
          icon={UserRound}
          label={t("account.title")}
          onPress={() => navigation.navigate("Account")}
        />
      </XStack>
      <XStack flexWrap="wrap" columnGap={8} rowGap={4}>
        <Badge tone={STATUS_TONES[status]} label={t(`dashboard.status_${status}`)} />
        {!isOnline && <Badge label={t("dashboard.offline")} />}
        <Text variant="caption" flexShrink={1}>
          {user?.company?.name ?? t("dashboard.listPrices")}
        </Text>
      </XStack>
    </YStack>
  );
}
