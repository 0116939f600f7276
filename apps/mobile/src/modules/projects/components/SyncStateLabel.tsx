import { useTranslation } from "@luxkontor/i18n";
import { Icon, Text, XStack } from "@luxkontor/ui";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Smartphone from "lucide-react-native/icons/smartphone";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import type { SyncState } from "../lib/project";

const APPEARANCES = {
  guest: { icon: Smartphone, color: "text-muted" },
  local: { icon: CloudUpload, color: "text-muted" },
  synced: { icon: CloudCheck, color: "text-muted" },
  conflict: { icon: TriangleAlert, color: "warning" },
  rejected: { icon: CloudAlert, color: "danger" },
} as const;

export function SyncStateLabel({ syncState }: { syncState: SyncState }) {
  const { t } = useTranslation();
  const state = useCurrentUser() ? syncState : "guest";
  const { icon, color } = APPEARANCES[state];
  return (
    <XStack gap={5} flexShrink={1}>
      <Icon icon={icon} color={color} size={16} />
      <Text variant="caption" color={color} flexShrink={1} maxFontSizeMultiplier={1.4}>
        {t(`projects.syncState_${state}`)}
      </Text>
    </XStack>
  );
}
