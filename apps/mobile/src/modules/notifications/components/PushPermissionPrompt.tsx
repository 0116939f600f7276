import { useTranslation } from "@luxkontor/i18n";
import { Button, HintCard, useIsTablet, XStack } from "@luxkontor/ui";
import BellRing from "lucide-react-native/icons/bell-ring";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { markPushPermissionAsked, requestPushPermission } from "../data/pushPermission";
import { useNotificationSettings } from "../hooks/useNotifications";
import { usePushPermission } from "../hooks/usePushPermission";

/** Offers the system prompt once, to a signed-in user who was never asked and whose main switch is on. */
export function PushPermissionPrompt() {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const user = useCurrentUser();
  const state = usePushPermission();
  const isEnabled = useNotificationSettings().data?.enabled;
  const requestPermission = useDataMutation(requestPushPermission);
  const declineOffer = useDataMutation(markPushPermissionAsked);

  if (!user || user.rejectedAt || !isEnabled || state?.permission !== "requestable" || state.wasAsked) return null;
  return (
    <HintCard
      isWide={isTablet}
      icon={BellRing}
      title={t("notifications.promptTitle")}
      message={t("notifications.permissionBenefit")}
    >
      <XStack flexWrap="wrap" justifyContent="flex-end" columnGap={20}>
        <Button variant="link" label={t("notifications.promptDecline")} onPress={declineOffer.mutate} />
        <Button
          label={t("notifications.promptAccept")}
          isLoading={requestPermission.isPending}
          onPress={requestPermission.mutate}
        />
      </XStack>
    </HintCard>
  );
}
