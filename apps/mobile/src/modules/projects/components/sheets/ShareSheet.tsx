import { useTranslation } from "@luxkontor/i18n";
import { ListCard, ListRow, Notice, Sheet, useColors, useShowToast } from "@luxkontor/ui";
import FileText from "lucide-react-native/icons/file-text";
import Link from "lucide-react-native/icons/link";
import Unlink from "lucide-react-native/icons/unlink";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { ActivityIndicator } from "react-native";

import { useAppNavigation } from "../../../../navigation/useAppNavigation";
import { useDataMutation } from "../../../../runtime/useDataMutation";
import { useIsOnline } from "../../../../runtime/useRuntime";
import { useTrackEvent } from "../../../analytics/hooks/useTrackEvent";
import { useCurrentUser } from "../../../auth/hooks/useCurrentUser";
import { revokeProjectLink, shareProjectLink } from "../../data/shareLinks";
import type { Project } from "../../lib/project";

interface ShareSheetProps {
  project: Project;
  onExport: () => void;
  onClose: () => void;
}

function LinkActions({ project }: { project: Project }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const trackEvent = useTrackEvent();
  const sharing = useDataMutation(shareProjectLink, { onSuccess: () => trackEvent("project_shared") });
  const revocation = useDataMutation(revokeProjectLink, {
    onSuccess: () => showToast({ message: t("projects.change_linkRevoked") }),
  });
  const isDisabled = !isOnline || sharing.isPending || revocation.isPending;
  return (
    <>
      {!isOnline && <Notice icon={WifiOff} message={t("projects.shareOffline")} />}
      <ListCard>
        <ListRow
          icon={Link}
          title={t("projects.shareLink")}
          description={t("projects.shareLinkHint")}
          trailing={sharing.isPending ? <ActivityIndicator color={colors.text} aria-hidden /> : undefined}
          disabled={isDisabled}
          onPress={() => sharing.mutate(project.id)}
        />
        {project.isShared && (
          <ListRow
            icon={Unlink}
            color="danger"
            title={t("projects.revokeLink")}
            description={t("projects.revokeLinkHint")}
            trailing={null}
            disabled={isDisabled}
            onPress={() => revocation.mutate(project.id)}
          />
        )}
      </ListCard>
    </>
  );
}

export function ShareSheet({ project, onExport, onClose }: ShareSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();

  function openSignIn(): void {
    onClose();
    navigation.navigate("SignIn");
  }

  return (
    <Sheet title={t("projects.shareTitle")} onClose={onClose}>
      {user && <LinkActions project={project} />}
      <ListCard>
        <ListRow
          icon={FileText}
          title={t("projects.sharePdf")}
          description={t("projects.sharePdfHint")}
          onPress={onExport}
        />
        {!user && (
          <ListRow
            icon={Link}
            title={t("projects.shareLink")}
            description={t("projects.shareLinkGuestHint")}
            onPress={openSignIn}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
