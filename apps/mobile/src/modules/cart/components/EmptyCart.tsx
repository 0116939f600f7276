import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState } from "@luxkontor/ui";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import ShoppingCart from "lucide-react-native/icons/shopping-cart";

import { useAppNavigation, useOpenTab } from "../../../navigation/useAppNavigation";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";

export function EmptyCart() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const user = useCurrentUser();
  return (
    <EmptyState icon={ShoppingCart} title={t("cart.emptyTitle")} message={t("cart.emptyMessage")}>
      <Button label={t("cart.openCatalog")} onPress={() => openTab("Catalog")} />
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label={t("cart.quickOrder")}
        onPress={() => navigation.navigate("QuickOrder")}
      />
      {user?.company && (
        <Button variant="link" label={t("cart.showOrders")} onPress={() => navigation.navigate("Orders")} />
      )}
    </EmptyState>
  );
}
