import { useTranslation } from "@luxkontor/i18n";
import { ConfirmSheet, useShowToast } from "@luxkontor/ui";

import { useDataMutation } from "../../../../runtime/useDataMutation";
import { deleteProject } from "../../data/projectEdits";

interface DeleteProjectSheetProps {
  id: string;
  name: string;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteProjectSheet({ id, name, onDeleted, onClose }: DeleteProjectSheetProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const deletion = useDataMutation(deleteProject, {
    onSuccess() {
      onClose();
      showToast({ message: t("projects.deleted") });
      onDeleted?.();
    },
  });
  return (
    <ConfirmSheet
      title={t("projects.deleteTitle")}
      message={t("projects.deleteMessage", { name })}
      confirmLabel={t("projects.delete")}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate(id)}
      onClose={onClose}
    />
  );
}
