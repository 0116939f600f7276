import { useTranslation } from "@luxkontor/i18n";
import { Button, ListSkeleton, Notice, Sheet, TextField, useShowToast, XStack } from "@luxkontor/ui";
import { useState } from "react";

import type { ProjectTarget } from "../../../navigation/routes";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import type { DataContext } from "../../../runtime/DataContext";
import { getErrorMessageKey } from "../../../runtime/errorMessages";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { useServices } from "../../../runtime/useRuntime";
import { QuantityStepper } from "../../pricing/components/QuantityStepper";
import { addProjectItems, createProjectWithItems } from "../data/addProjectItems";
import { useProject, useProjects } from "../hooks/useProjects";
import { MAX_TEXT_LENGTHS, type ProjectLine } from "../lib/project";
import { ProjectPicker } from "./ProjectPicker";
import { RoomField } from "./RoomField";

interface AddToProjectSheetProps {
  lines: ProjectLine[];
  /** Called after the lines are saved and confirmed with a toast. The caller then unmounts the sheet. */
  onAdded: (target: ProjectTarget) => void;
  onClose: () => void;
}

/** Asks for a project, a room and, for a single line, the quantity. */
export function AddToProjectSheet({ lines, onAdded, onClose }: AddToProjectSheetProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const projects = useProjects().data?.filter((project) => project.status !== "archived");
  const [pickedProjectId, setPickedProjectId] = useState<string | null>();
  const [name, setName] = useState("");
  const [room, setRoom] = useState("");
  const [singleLine, setSingleLine] = useState(lines.length === 1 ? lines[0] : undefined);
  const projectId = pickedProjectId === undefined ? (projects?.[0]?.id ?? null) : pickedProjectId;
  const items = useProject(projectId).data?.content.items ?? [];

  async function saveLines(context: DataContext): Promise<string> {
    const fields = { room, lines: singleLine ? [singleLine] : lines };
    if (projectId === null) return createProjectWithItems(context, { name, ...fields });
    await addProjectItems(context, { projectId, ...fields });
    return projectId;
  }

  const addition = useDataMutation(saveLines, {
    onSuccess(projectId) {
      haptics.playFeedback("success");
      showToast({
        message: t("projects.linesAdded", { count: lines.length }),
        action: { label: t("projects.open"), onPress: () => navigation.navigate("Project", { projectId }) },
      });
      onAdded({ projectId, room: room.trim() || null });
    },
    onError: () => haptics.playFeedback("error"),
  });
  const errorMessage = addition.isError ? t(getErrorMessageKey(addition.error)) : undefined;

  function pickProject(pickedId: string | null): void {
    addition.reset();
    setPickedProjectId(pickedId);
  }

  const footer = (
    <XStack gap={8}>
      {singleLine && (
        <QuantityStepper
          value={singleLine.quantity}
          onChange={(quantity) => setSingleLine({ ...singleLine, quantity })}
        />
      )}
      <Button
        label={t("projects.add")}
        disabled={!projects}
        isLoading={addition.isPending}
        onPress={addition.mutate}
        style={{ flex: 1 }}
      />
    </XStack>
  );
  return (
    <Sheet title={t("projects.addToProject")} onClose={onClose} footer={footer}>
      {!projects && <ListSkeleton rowCount={2} />}
      {projectId !== null && errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      {projects && projects.length > 0 && (
        <ProjectPicker projects={projects} projectId={projectId} onChange={pickProject} />
      )}
      {projects && projectId === null && (
        <TextField
          autoFocus
          label={t("projects.field_name")}
          placeholder={t("projects.namePlaceholder")}
          value={name}
          onChangeText={setName}
          maxLength={MAX_TEXT_LENGTHS.name}
          error={errorMessage}
        />
      )}
      <RoomField items={items} value={room} onChange={setRoom} />
    </Sheet>
  );
}
