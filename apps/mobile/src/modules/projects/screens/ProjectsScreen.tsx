import { useTranslation } from "@luxkontor/i18n";
import { Screen } from "@luxkontor/ui";

export function ProjectsScreen() {
  const { t } = useTranslation();
  return <Screen title={t("common.projectsTab")} />;
}
