import { useTranslation } from "@luxkontor/i18n";
import { Screen } from "@luxkontor/ui";

export function DashboardScreen() {
  const { t } = useTranslation();
  return <Screen title={t("common.dashboardTab")} />;
}
