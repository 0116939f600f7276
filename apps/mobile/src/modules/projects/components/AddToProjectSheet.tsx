import { useTranslation } from "@luxkontor/i18n";
import { Button, ListSkeleton, Notice, TextField, useShowToast, XStack } from "@luxkontor/ui";
import { useState } from "react";

import { DiscardGuardSheet } from "../../../components/DiscardGuardSheet";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import type { DataContext } from "../../../runtime/DataContext";
import { getErrorMessageKey } from "../../../runtime/errorMessages";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { useServices } from "../../../runtime/useRuntime";
import { useTrackEvent } from "../../analytics/hooks/useTrackEvent";
import { QuantityStepper } from "../../pricing/components/QuantityStepper";
import type { ProjectAddition } from "../data/addProjectItems";
import { useProject, useProjects } from "../hooks/useProjects";
import { MAX_TEXT_LENGTHS, type ProjectLine } from "../lib/project";
import { ProjectPicker } from "./ProjectPicker";
import { RoomField } from "./RoomField";

interface AddToProjectSheetProps {
  lines: ProjectLine[];
  /** Returns the project's ID. */
  saveAddition: (context: DataContext, addition: ProjectAddition) => Promise<string>;
  /** Called after the lines are saved and confirmed with a toast. The caller then unmounts the sheet. */
  onAdded: () => void;
  onClose: () => void;
}

/** Asks for a project, a room and, for a single line, the quantity. */
export function AddToProjectSheet({ lines, saveAddition, onAdded, onClose }: AddToProjectSheetProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const trackEvent = useTrackEvent();
  const projects = useProjects().data?.filter((project) => project.status !== "archived");
  const [pickedProjectId, setPickedProjectId] = useState<string | null>();
  const [name, setName] = useState("");
  const [room, setRoom] = useState("");
  const [singleLine, setSingleLine] = useState(lines.length === 1 ? lines[0] : undefined);
  const projectId = pickedProjectId === undefined ? (projects?.[0]?.id ?? null) : pickedProjectId;
  const items = useProject(projectId).data?.content.items ?? [];
  const destination = projectId === null ? { name } : { projectId };
  const isDirty = name.trim() !== "" || room.trim() !== "";

  const addition = useDataMutation(saveAddition, {
    onSuccess(projectId, savedAddition) {
      if ("name" in savedAddition) trackEvent("project_created");
      haptics.playFeedback("success");
      showToast({
        message: t("projects.linesAdded", { count: lines.length }),
        action: { label: t("projects.open"), onPress: () => navigation.navigate("Project", { projectId }) },
      });
      onAdded();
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
        onPress={() => addition.mutate({ ...destination, room, lines: singleLine ? [singleLine] : lines })}
        style={{ flex: 1 }}
      />
    </XStack>
  );
  return (
    <DiscardGuardSheet title={t("projects.addToProject")} isDirty={isDirty} onClose={onClose} footer={footer}>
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
    </DiscardGuardSheet>
  );
}
