import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, Screen, ScrollContent } from "@luxkontor/ui";
import SearchX from "lucide-react-native/icons/search-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";

import { QueryFallback } from "../../../components/QueryFallback";
import { useProject } from "../hooks/useProjects";
import type { Project } from "../lib/project";
import { type EditorPlacement, ProjectEditor } from "./editor/ProjectEditor";
import { ConflictSheet } from "./sheets/ConflictSheet";

/** A project that the user deleted while another device changed it. It cannot be edited until the user decides. */
function DeletionConflict({ project, onDeleted }: { project: Project; onDeleted: () => void }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen>
      <ScrollContent>
        <EmptyState icon={TriangleAlert} title={project.content.name} message={t("projects.conflict_deletedLocally")}>
          <Button label={t("projects.resolveConflict")} onPress={() => setIsSheetOpen(true)} />
        </EmptyState>
      </ScrollContent>
      {isSheetOpen && <ConflictSheet project={project} onDeleted={onDeleted} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

/** One project in each of its states: a screen on a phone, the detail pane on a tablet. */
export function ProjectPane({ projectId, ...placement }: EditorPlacement & { projectId: string }) {
  const { t } = useTranslation();
  const projectQuery = useProject(projectId);
  const project = projectQuery.data;

  if (project === undefined) {
    return (
      <Screen>
        <QueryFallback query={projectQuery} />
      </Screen>
    );
  }
  if (project === null) {
    return (
      <EmptyState icon={SearchX} title={t("projects.notFoundTitle")} message={t("projects.notFoundMessage")}>
        <Button variant="secondary" label={t("common.back")} onPress={placement.onLeave} />
      </EmptyState>
    );
  }
  return project.isDeleted ? (
    <DeletionConflict project={project} onDeleted={placement.onLeave} />
  ) : (
    <ProjectEditor project={project} {...placement} />
  );
}
