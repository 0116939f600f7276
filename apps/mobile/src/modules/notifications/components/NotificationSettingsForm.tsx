import { useTranslation } from "@luxkontor/i18n";
import { ListCard, ListRow, Notice, ScrollContent, Section, SwitchRow } from "@luxkontor/ui";
import Send from "lucide-react-native/icons/send";
import WifiOff from "lucide-react-native/icons/wifi-off";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useIsOnline } from "../../../runtime/useRuntime";
import {
  type NotificationSettings,
  saveNotificationSettings,
  sendTestNotification,
} from "../data/notificationSettings";
import { KIND_ICONS } from "./NotificationIcon";
import { PushPermissionRow } from "./PushPermissionRow";

const KIND_SWITCHES = [
  { kind: "order_status", field: "orderStatus" },
  { kind: "price_update", field: "priceUpdate" },
  { kind: "news", field: "news" },
] as const;

export function NotificationSettingsForm({ savedSettings }: { savedSettings: NotificationSettings }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // The scope sends quick successive changes one after another.
  const saveSettings = useDataMutation(saveNotificationSettings, { scope: { id: "notificationSettings" } });
  const sendTest = useDataMutation(sendTestNotification);
  const settings = saveSettings.isPending ? saveSettings.variables : savedSettings;

  return (
    <ScrollContent>
      {!isOnline && <Notice icon={WifiOff} message={t("notifications.settingsOffline")} />}
      <ListCard>
        <SwitchRow
          title={t("notifications.mainSwitch")}
          description={t("notifications.mainSwitchHint")}
          value={settings.enabled}
          disabled={!isOnline}
          onChange={(enabled) => saveSettings.mutate({ ...settings, enabled })}
        />
      </ListCard>
      <Section title={t("notifications.kindsTitle")}>
        <ListCard>
          {KIND_SWITCHES.map(({ kind, field }) => (
            <SwitchRow
              key={kind}
              icon={KIND_ICONS[kind]}
              title={t(`notifications.kind_${kind}`)}
              description={t(`notifications.kindHint_${kind}`)}
              value={settings.enabled && settings[field]}
              disabled={!isOnline || !settings.enabled}
              onChange={(value) => saveSettings.mutate({ ...settings, [field]: value })}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t("notifications.deviceTitle")}>
        <ListCard>
          <PushPermissionRow linksToSettings />
          <ListRow
            icon={Send}
            title={t("notifications.sendTest")}
            description={t(settings.enabled ? "notifications.sendTestHint" : "notifications.sendTestDisabled")}
            trailing={null}
            disabled={!isOnline || !settings.enabled || sendTest.isPending}
            onPress={sendTest.mutate}
          />
        </ListCard>
      </Section>
    </ScrollContent>
  );
}
