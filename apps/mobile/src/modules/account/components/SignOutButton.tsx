import { useTranslation } from "@luxkontor/i18n";
import { Button, ConfirmSheet, Notice } from "@luxkontor/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";
import LogOut from "lucide-react-native/icons/log-out";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useRuntime } from "../../../runtime/useRuntime";
import { readSignOutRisks, signOut } from "../../session/data/signOut";

export function SignOutButton() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  // The sheet opens with the result, so that it cannot be confirmed before its warnings are shown.
  const { data: risks, isPending, mutate: openSheet, reset: closeSheet } = useDataMutation(readSignOutRisks);
  const signOutMutation = useDataMutation(() => signOut(runtime));

  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t("account.signOut")}
        isLoading={isPending}
        onPress={openSheet}
      />
      {risks && (
        <ConfirmSheet
          title={t("account.signOutTitle")}
          message={t("account.signOutMessage")}
          confirmLabel={t(
            risks.unsyncedRecordCount > 0 || risks.hasUnresolvedCheckout
              ? "account.signOutAnyway"
              : "account.signOutNow",
          )}
          isLoading={signOutMutation.isPending}
          onConfirm={signOutMutation.mutate}
          onClose={closeSheet}
        >
          {risks.unsyncedRecordCount > 0 && (
            <Notice
              tone="warning"
              icon={CloudOff}
              title={t("account.unsyncedTitle", { count: risks.unsyncedRecordCount })}
              message={t("account.unsyncedMessage")}
            />
          )}
          {risks.hasUnresolvedCheckout && (
            <Notice
              tone="warning"
              icon={TriangleAlert}
              title={t("account.unresolvedCheckoutTitle")}
              message={t("account.unresolvedCheckoutMessage")}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
