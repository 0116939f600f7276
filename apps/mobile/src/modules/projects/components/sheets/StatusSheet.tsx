import { useTranslation } from "@luxkontor/i18n";
import { ListCard, RadioRow, Sheet, YStack } from "@luxkontor/ui";

import { useDataMutation } from "../../../../runtime/useDataMutation";
import { setProjectStatus } from "../../data/projectEdits";
import { type Project, PROJECT_STATUSES } from "../../lib/project";

export function StatusSheet({ project, onClose }: { project: Project; onClose: () => void }) {
  const { t } = useTranslation();
  const statusChange = useDataMutation(setProjectStatus, { onSuccess: onClose });
  return (
    <Sheet title={t("projects.changeStatus")} onClose={onClose}>
      <YStack role="radiogroup" aria-label={t("projects.field_status")}>
        <ListCard>
          {PROJECT_STATUSES.map((status) => (
            <RadioRow
              key={status}
              title={t(`projects.status_${status}`)}
              isChecked={status === project.content.status}
              onPress={() => statusChange.mutate({ projectId: project.id, status })}
            />
          ))}
        </ListCard>
      </YStack>
    </Sheet>
  );
}
