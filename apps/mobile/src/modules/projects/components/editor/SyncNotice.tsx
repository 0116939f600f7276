import { useTranslation } from "@luxkontor/i18n";
import { Notice } from "@luxkontor/ui";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { useDataMutation } from "../../../../runtime/useDataMutation";
import { retryRejectedProject } from "../../data/resolveConflict";
import type { Project } from "../../lib/project";
import { getConflictKind } from "../../lib/reconcileProject";
import { NoticeAction } from "../NoticeAction";

/** Explains why the project is not being synced, and offers the way out. */
export function SyncNotice({ project, onResolve }: { project: Project; onResolve: () => void }) {
  const { t } = useTranslation();
  const retry = useDataMutation(retryRejectedProject);
  const isConflict = project.syncState === "conflict";
  if (!isConflict && project.syncState !== "rejected") return null;

  const rejectionKey =
    project.rejectionCode === "project_limit_reached" ? "projects.rejectedOverLimit" : "projects.rejectedMessage";
  return (
    <Notice
      tone={isConflict ? "warning" : "danger"}
      icon={TriangleAlert}
      message={t(isConflict ? `projects.conflict_${getConflictKind(project)}` : rejectionKey)}
    >
      <NoticeAction
        label={t(isConflict ? "projects.resolveConflict" : "common.retry")}
        onPress={isConflict ? onResolve : () => retry.mutate(project.id)}
      />
    </Notice>
  );
}
