import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, Screen, ScrollContent } from "@luxkontor/ui";
import Bell from "lucide-react-native/icons/bell";

import { useAppNavigation } from "../../../navigation/useAppNavigation";

export function GuestNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState icon={Bell} title={t("notifications.guestTitle")} message={t("notifications.guestMessage")}>
          <Button label={t("common.signIn")} onPress={() => navigation.navigate("SignIn")} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
