import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, ScrollContent, useColors } from "@luxkontor/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Send from "lucide-react-native/icons/send";
import { ActivityIndicator } from "react-native";

import { useDataContext, useSyncStatus } from "../../../runtime/useRuntime";

/** Shown from the tap on the order button until the API has placed or refused the order. */
export function SubmissionStatus() {
  const { t } = useTranslation();
  const colors = useColors();
  const { requestSync } = useDataContext();
  const { error, isRunning } = useSyncStatus("checkout");
  return (
    <ScrollContent>
      {error ? (
        <EmptyState icon={CloudOff} title={t("checkout.unresolvedTitle")} message={t("checkout.unresolvedMessage")}>
          <Button label={t("common.retry")} isLoading={isRunning} onPress={() => requestSync("checkout")} />
        </EmptyState>
      ) : (
        <EmptyState icon={Send} title={t("checkout.sendingTitle")} message={t("checkout.sendingMessage")}>
          <ActivityIndicator color={colors["accent-text"]} aria-label={t("common.loading")} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
