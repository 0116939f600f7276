import { useTranslation } from "@luxkontor/i18n";
import { IconButton } from "@luxkontor/ui";
import Settings from "lucide-react-native/icons/settings";

import { useAppNavigation } from "../../../navigation/useAppNavigation";

export function NotificationSettingsButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Settings}
      label={t("notifications.settingsTitle")}
      onPress={() => navigation.navigate("NotificationSettings")}
    />
  );
}
