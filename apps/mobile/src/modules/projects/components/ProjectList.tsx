import { useTranslation } from "@luxkontor/i18n";
import { EmptyState, Icon, SearchField, Text, YStack } from "@luxkontor/ui";
import SearchX from "lucide-react-native/icons/search-x";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ComponentProps, useRef, useState } from "react";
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
function SwipeToDeleteRow({
  onDelete,
  onPress,
  ...rowProps
}: ComponentProps<typeof ProjectRow> & { onDelete: () => void }) {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  // The row moves with the pointer, so the release of a swipe can also count as a press.
  const isSwiping = useRef(false);
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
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
      <ProjectRow
        {...rowProps}
        onPress={() => {
          if (!isSwiping.current) onPress();
        }}
      />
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
          <SwipeToDeleteRow
            project={project}
            showsDetails
            isSelected={project.id === selectedProjectId}
            onPress={() => onSelect(project.id)}
            onDelete={() => setSwipedProject(project)}
          />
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
