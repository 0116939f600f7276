import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, Screen, ScrollContent, SplitView, useIsTablet } from "@luxkontor/ui";
import PencilRuler from "lucide-react-native/icons/pencil-ruler";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { FirstSyncBoundary } from "../../../components/FirstSyncBoundary";
import { QueryFallback } from "../../../components/QueryFallback";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useIsFirstSyncPending } from "../../../runtime/useIsFirstSyncPending";
import { useSyncStatus } from "../../../runtime/useRuntime";
import { ProjectList } from "../components/ProjectList";
import { ProjectPane } from "../components/ProjectPane";
import { NewProjectSheet } from "../components/sheets/NewProjectSheet";
import { useProjects } from "../hooks/useProjects";

export function ProjectsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const projectsQuery = useProjects();
  const isFirstSyncPending = useIsFirstSyncPending("projects");
  const hasSyncFailed = useSyncStatus("projects").error !== null;
  const [isCreating, setIsCreating] = useState(false);
  const [openedProjectId, setOpenedProjectId] = useState<string>();
  const projects = projectsQuery.data ?? [];
  const selectedProject = projects.find((project) => project.id === openedProjectId) ?? projects[0];
  // Without this, a sync that reorders the list would replace the project that the user is editing.
  if (selectedProject && openedProjectId === undefined) setOpenedProjectId(selectedProject.id);

  function openProject(projectId: string): void {
    setOpenedProjectId(projectId);
    if (!isTablet) navigation.navigate("Project", { projectId });
  }

  const createButton = (
    <Button
      variant={isTablet && selectedProject ? "secondary" : "primary"}
      icon={Plus}
      label={t("projects.newProject")}
      onPress={() => setIsCreating(true)}
    />
  );
  const emptyState = (
    <ScrollContent>
      <FirstSyncBoundary topic="projects">
        <EmptyState icon={PencilRuler} title={t("projects.emptyTitle")} message={t("projects.emptyMessage")}>
          {createButton}
        </EmptyState>
      </FirstSyncBoundary>
    </ScrollContent>
  );
  return (
    <>
      {selectedProject ? (
        <SplitView
          list={
            <Screen title={t("common.projectsTab")} footer={createButton}>
              <ProjectList
                projects={projects}
                selectedProjectId={isTablet ? selectedProject.id : undefined}
                onSelect={openProject}
              />
            </Screen>
          }
          detail={
            <ProjectPane
              key={selectedProject.id}
              projectId={selectedProject.id}
              hasNativeHeader={false}
              onOpenProject={openProject}
              onLeave={() => setOpenedProjectId(projects.find((project) => project !== selectedProject)?.id)}
            />
          }
        />
      ) : (
        <Screen title={t("common.projectsTab")} footer={isFirstSyncPending && hasSyncFailed && createButton}>
          {projectsQuery.data ? emptyState : <QueryFallback query={projectsQuery} />}
        </Screen>
      )}
      {isCreating && <NewProjectSheet onCreated={openProject} onClose={() => setIsCreating(false)} />}
    </>
  );
}
