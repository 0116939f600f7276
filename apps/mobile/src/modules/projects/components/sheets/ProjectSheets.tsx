import { useTranslation } from "@luxkontor/i18n";
import { ListCard, ListRow, Sheet, useShowToast } from "@luxkontor/ui";
import Copy from "lucide-react-native/icons/copy";
import FileText from "lucide-react-native/icons/file-text";
import Flag from "lucide-react-native/icons/flag";
import Trash2 from "lucide-react-native/icons/trash-2";

import { useDataMutation } from "../../../../runtime/useDataMutation";
import { duplicateProject } from "../../data/projectEdits";
import type { Project } from "../../lib/project";
import { ProjectStatusBadge } from "../ProjectStatusBadge";
import { ConflictSheet } from "./ConflictSheet";
import { DeleteProjectSheet } from "./DeleteProjectSheet";
import { ExportSheet } from "./ExportSheet";
import { ShareSheet } from "./ShareSheet";
import { StatusSheet } from "./StatusSheet";

export type ProjectSheetName = "menu" | "status" | "share" | "export" | "conflict" | "delete";

export interface ProjectTransitions {
  onOpenProject: (projectId: string) => void;
  /** Leaves a project that no longer exists. */
  onLeave: () => void;
}

interface ProjectSheetsProps extends ProjectTransitions {
  project: Project;
  name: ProjectSheetName | null;
  onChange: (name: ProjectSheetName | null) => void;
}

function ProjectMenuSheet({ project, onChange, onOpenProject }: ProjectSheetsProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const duplication = useDataMutation(duplicateProject, {
    onSuccess(duplicateId) {
      onChange(null);
      showToast({ message: t("projects.duplicated") });
      onOpenProject(duplicateId);
    },
  });
  return (
    <Sheet title={project.content.name} onClose={() => onChange(null)}>
      <ListCard>
        <ListRow
          icon={Flag}
          title={t("projects.changeStatus")}
          trailing={<ProjectStatusBadge status={project.content.status} />}
          onPress={() => onChange("status")}
        />
        <ListRow icon={FileText} title={t("quote.export")} onPress={() => onChange("export")} />
        <ListRow
          icon={Copy}
          title={t("projects.duplicate")}
          trailing={null}
          disabled={duplication.isPending}
          onPress={() => duplication.mutate(project.id)}
        />
        <ListRow
          icon={Trash2}
          color="danger"
          title={t("projects.delete")}
          trailing={null}
          onPress={() => onChange("delete")}
        />
      </ListCard>
    </Sheet>
  );
}

/** Shows the one sheet of the editor that name selects. */
export function ProjectSheets(props: ProjectSheetsProps) {
  const { project, name, onChange, onLeave } = props;
  const onClose = (): void => onChange(null);
  switch (name) {
    case "menu":
      return <ProjectMenuSheet {...props} />;
    case "status":
      return <StatusSheet project={project} onClose={onClose} />;
    case "share":
      return <ShareSheet project={project} onExport={() => onChange("export")} onClose={onClose} />;
    case "export":
      return <ExportSheet project={project} onClose={onClose} />;
    case "conflict":
      return <ConflictSheet project={project} onDeleted={onLeave} onClose={onClose} />;
    case "delete":
      return <DeleteProjectSheet id={project.id} name={project.content.name} onDeleted={onLeave} onClose={onClose} />;
    case null:
      return null;
  }
}
