import { useTranslation } from "@luxkontor/i18n";
import { Screen } from "@luxkontor/ui";

export function CatalogScreen() {
  const { t } = useTranslation();
  return <Screen title={t("common.catalogTab")} />;
}
