import { useTranslation } from "@luxkontor/i18n";
import { IconButton } from "@luxkontor/ui";
import Settings from "lucide-react-native/icons/settings";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";

export function NotificationSettingsButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();

  if (!user) return null;
  return (
    <IconButton
      icon={Settings}
      label={t("notifications.settingsTitle")}
      onPress={() => navigation.navigate("NotificationSettings")}
    />
  );
}
