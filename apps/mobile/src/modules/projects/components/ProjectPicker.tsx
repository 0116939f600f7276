import { useTranslation } from "@luxkontor/i18n";
import { ListCard, RadioRow, SearchField, YStack } from "@luxkontor/ui";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import type { ProjectSummary } from "../data/projectRows";
import { filterProjects } from "../lib/filterProjects";

const MAX_OPTION_COUNT = 4;

interface ProjectPickerProps {
  projects: ProjectSummary[];
  /** null selects a new project. */
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

/** Offers the latest projects, a search for the others, and a new project. */
export function ProjectPicker({ projects, projectId, onChange }: ProjectPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const matches = filterProjects(projects, searchText).slice(0, MAX_OPTION_COUNT);
  const options = projects.filter((project) => project.id === projectId || matches.includes(project));
  return (
    <YStack gap={8}>
      {projects.length > MAX_OPTION_COUNT && (
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t("projects.searchPlaceholder")} />
      )}
      <YStack role="radiogroup" aria-label={t("projects.project")}>
        <ListCard>
          {options.map((project) => (
            <RadioRow
              key={project.id}
              title={project.name}
              description={project.clientName || t("common.itemCount", { count: project.itemCount })}
              isChecked={project.id === projectId}
              onPress={() => onChange(project.id)}
            />
          ))}
          <RadioRow
            icon={Plus}
            title={t("projects.newProject")}
            isChecked={projectId === null}
            onPress={() => onChange(null)}
          />
        </ListCard>
      </YStack>
    </YStack>
  );
}
