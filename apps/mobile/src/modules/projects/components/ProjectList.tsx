import { useTranslation } from "@luxkontor/i18n";
import { EmptyState, Icon, SearchField, Text, YStack } from "@luxkontor/ui";
import SearchX from "lucide-react-native/icons/search-x";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type PropsWithChildren, useRef, useState } from "react";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { CardList } from "../../../components/CardList";
import { usePullToRefresh } from "../../../runtime/usePullToRefresh";
import type { ProjectSummary } from "../data/projectRows";
import { filterProjects } from "../lib/filterProjects";
import { ProjectRow } from "./ProjectRow";
import { DeleteProjectSheet } from "./sheets/DeleteProjectSheet";

interface ProjectListProps {
  projects: ProjectSummary[];
  selectedProjectId: string | undefined;
  onSelect: (projectId: string) => void;
}

/** The project's menu offers the same action without a gesture. */
function SwipeToDelete({ onDelete, children }: PropsWithChildren<{ onDelete: () => void }>) {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <YStack aria-hidden alignItems="center" justifyContent="center" width={104} backgroundColor="danger-surface">
          <Icon icon={Trash2} color="danger" />
          <Text variant="label" color="danger">
            {t("common.delete")}
          </Text>
        </YStack>
      )}
    >
      {children}
    </Swipeable>
  );
}

export function ProjectList({ projects, selectedProjectId, onSelect }: ProjectListProps) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(["projects"]);
  const [searchText, setSearchText] = useState("");
  const [swipedProject, setSwipedProject] = useState<ProjectSummary>();
  return (
    <>
      <YStack paddingHorizontal={16} paddingTop={8} paddingBottom={12}>
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t("projects.searchPlaceholder")} />
      </YStack>
      <CardList
        {...refreshProps}
        items={filterProjects(projects, searchText)}
        keyExtractor={(project) => project.id}
        renderRow={(project) => (
          <SwipeToDelete onDelete={() => setSwipedProject(project)}>
            <ProjectRow
              project={project}
              showsDetails
              isSelected={project.id === selectedProjectId}
              onPress={() => onSelect(project.id)}
            />
          </SwipeToDelete>
        )}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t("projects.noMatchTitle")} message={t("projects.noMatchMessage")} />
        }
      />
      {swipedProject && (
        <DeleteProjectSheet
          id={swipedProject.id}
          name={swipedProject.name}
          onClose={() => setSwipedProject(undefined)}
        />
      )}
    </>
  );
}
