import { useTranslation } from "@luxkontor/i18n";
import { Badge, type Tone } from "@luxkontor/ui";

import type { ProjectStatus } from "../lib/project";

const STATUS_TONES: Record<ProjectStatus, Tone> = {
  draft: "neutral",
  quoted: "info",
  ordered: "success",
  archived: "neutral",
};

export function ProjectStatusBadge({ status }: { status: ProjectStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`projects.status_${status}`)} />;
}
