import { useTranslation } from "@luxkontor/i18n";
import { Icon, ListRow } from "@luxkontor/ui";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ExternalLink from "lucide-react-native/icons/external-link";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { requestPushPermission } from "../data/pushPermission";
import { usePushPermission } from "../hooks/usePushPermission";

interface PushPermissionRowProps {
  /** Links to the system settings also while the permission is granted. */
  linksToSettings?: boolean;
}

/** A row for a ListCard. It asks for the system permission, or shows its state and how to change it. */
export function PushPermissionRow({ linksToSettings }: PushPermissionRowProps) {
  const { t } = useTranslation();
  const permission = usePushPermission()?.permission;
  const requestPermission = useDataMutation(requestPushPermission);
  const openSystemSettings = useDataMutation(({ services }) => services.links.openSystemSettings());
  const settingsLinkProps = {
    trailing: <Icon icon={ExternalLink} color="text-muted" size={20} />,
    onPress: openSystemSettings.mutate,
  };

  if (permission === "granted" && linksToSettings) {
    return (
      <ListRow
        icon={Bell}
        title={t("notifications.permissionGranted")}
        description={t("notifications.permissionGrantedHint")}
        {...settingsLinkProps}
      />
    );
  }
  if (permission === "granted") {
    return (
      <ListRow
        icon={Bell}
        title={t("notifications.permissionGranted")}
        description={t("notifications.permissionBenefit")}
        trailing={<Icon icon={CircleCheck} color="success" />}
      />
    );
  }
  if (permission === "denied") {
    return (
      <ListRow
        icon={BellOff}
        title={t("notifications.permissionDenied")}
        description={t("notifications.permissionDeniedHint")}
        {...settingsLinkProps}
      />
    );
  }
  return (
    <ListRow
      icon={Bell}
      title={t("notifications.allowPermission")}
      description={t("notifications.permissionBenefit")}
      disabled={requestPermission.isPending}
      onPress={requestPermission.mutate}
    />
  );
}
