import { useTranslation } from "@luxkontor/i18n";
import { IconButton } from "@luxkontor/ui";
import Bell from "lucide-react-native/icons/bell";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useUnreadCount } from "../hooks/useNotifications";

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      variant="circle"
      icon={Bell}
      label={count === 0 ? t("notifications.title") : t("notifications.bellLabel", { count })}
      badgeCount={count}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
