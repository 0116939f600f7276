import { useState } from "react";

import { FormSheet } from "../../../../components/FormSheet";
import { useDataMutation } from "../../../../runtime/useDataMutation";
import { moveItemsToRoom } from "../../data/itemEdits";
import type { Project, ProjectItem } from "../../lib/project";
import { RoomField } from "../RoomField";

interface MoveItemsSheetProps {
  title: string;
  project: Project;
  /** Items of one room. */
  items: ProjectItem[];
  onClose: () => void;
}

export function MoveItemsSheet({ title, project, items, onClose }: MoveItemsSheetProps) {
  const initialRoom = items[0]?.room ?? "";
  const [room, setRoom] = useState(initialRoom);
  const move = useDataMutation(moveItemsToRoom, { onSuccess: onClose, onError: undefined });
  return (
    <FormSheet
      title={title}
      isDirty={room !== initialRoom}
      isSaving={move.isPending}
      error={move.error}
      onSave={() => move.mutate({ projectId: project.id, itemIds: items.map((item) => item.id), room })}
      onClose={onClose}
    >
      <RoomField items={project.content.items} value={room} onChange={setRoom} />
    </FormSheet>
  );
}
