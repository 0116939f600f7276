import { useTranslation } from "@luxkontor/i18n";
import { Text, XStack, YStack } from "@luxkontor/ui";
import { useWindowDimensions } from "react-native";

import { SelectableRow, type SelectableRowProps } from "../../../components/SelectableRow";
import type { ProjectSummary } from "../data/projectRows";
import { ProjectStatusBadge } from "./ProjectStatusBadge";
import { SyncStateLabel } from "./SyncStateLabel";

/** At font scale 1. With less room, the amount moves below the name. */
const MIN_NAME_WIDTH = 120;

interface ProjectRowProps extends SelectableRowProps {
  project: ProjectSummary;
  /** Adds the client, the status and the sync state. */
  showsDetails?: boolean;
}

export function ProjectRow({ project, showsDetails = false, ...rowProps }: ProjectRowProps) {
  const { t, formatDay, formatMoney } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const hasSyncProblem = project.syncState === "conflict" || project.syncState === "rejected";
  return (
    <SelectableRow {...rowProps}>
      <XStack flexWrap="wrap" alignItems={showsDetails ? "flex-start" : "center"} columnGap={12}>
        <YStack flexGrow={1} flexShrink={1} flexBasis={MIN_NAME_WIDTH * fontScale}>
          <Text variant="strong" numberOfLines={2}>
            {project.name}
          </Text>
          {showsDetails && project.clientName !== "" && (
            <Text variant="caption" color="text" numberOfLines={1}>
              {project.clientName}
            </Text>
          )}
          <Text variant="caption">
            {`${t("common.itemCount", { count: project.itemCount })} · ${formatDay(project.updatedAt)}`}
          </Text>
        </YStack>
        <Text variant="strong">{formatMoney(project.netCents)}</Text>
      </XStack>
      {(showsDetails || hasSyncProblem) && (
        <XStack flexWrap="wrap" justifyContent="space-between" gap={8}>
          {showsDetails && <ProjectStatusBadge status={project.status} />}
          <SyncStateLabel syncState={project.syncState} />
        </XStack>
      )}
    </SelectableRow>
  );
}
