import { useTranslation } from "@luxkontor/i18n";
import { Button, HintCard } from "@luxkontor/ui";
import PencilRuler from "lucide-react-native/icons/pencil-ruler";
import { useState } from "react";

import { FirstSyncBoundary } from "../../../components/FirstSyncBoundary";
import { useAppNavigation, useOpenTab } from "../../../navigation/useAppNavigation";
import { ProjectRow } from "../../projects/components/ProjectRow";
import { NewProjectSheet } from "../../projects/components/sheets/NewProjectSheet";
import { useProjects } from "../../projects/hooks/useProjects";
import { RECENT_ITEM_COUNT, RecentSection } from "./RecentSection";

export function RecentProjects() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const projectsQuery = useProjects({ limit: RECENT_ITEM_COUNT });
  const [isCreating, setIsCreating] = useState(false);
  const openProject = (projectId: string): void => navigation.navigate("Project", { projectId });

  const emptyState = (
    <FirstSyncBoundary topic="projects" isCompact>
      <HintCard icon={PencilRuler} title={t("dashboard.noProjectsTitle")} message={t("dashboard.noProjectsMessage")}>
        <Button variant="secondary" label={t("dashboard.startProject")} onPress={() => setIsCreating(true)} />
      </HintCard>
    </FirstSyncBoundary>
  );
  return (
    <>
      <RecentSection
        title={t("common.projectsTab")}
        showAllLabel={t("dashboard.allProjects")}
        onShowAll={() => openTab("Projects")}
        query={projectsQuery}
        renderRow={(project) => (
          <ProjectRow key={project.id} project={project} onPress={() => openProject(project.id)} />
        )}
        emptyState={emptyState}
      />
      {isCreating && <NewProjectSheet onCreated={openProject} onClose={() => setIsCreating(false)} />}
    </>
  );
}
