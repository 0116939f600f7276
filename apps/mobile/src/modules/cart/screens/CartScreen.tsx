import { useTranslation } from "@luxkontor/i18n";
import { Screen } from "@luxkontor/ui";

export function CartScreen() {
  const { t } = useTranslation();
  return <Screen title={t("common.cartTab")} />;
}
