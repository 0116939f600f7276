import { useTranslation } from "@luxkontor/i18n";

import { CatalogBrowser } from "../components/CatalogBrowser";

export function CatalogScreen() {
  const { t } = useTranslation();
  return <CatalogBrowser title={t("common.catalogTab")} />;
}
