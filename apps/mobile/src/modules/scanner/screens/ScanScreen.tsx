import { useTranslation } from "@luxkontor/i18n";
import { Screen } from "@luxkontor/ui";

export function ScanScreen() {
  const { t } = useTranslation();
  return <Screen title={t("common.scanTab")} />;
}
