import { isNetworkError } from "@luxkontor/api-client";
import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, ScrollContent } from "@luxkontor/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";

import { getErrorMessageKey } from "../../../runtime/errorMessages";
import { useCatalogSync } from "../../products/hooks/useCatalogSync";

/** Replaces a screen's content after the first catalog download has failed. */
export function CatalogUnavailable() {
  const { t } = useTranslation();
  const { isRunning, error, retrySync } = useCatalogSync();
  const messageKey = isNetworkError(error) ? "catalog.firstDownloadOffline" : getErrorMessageKey(error);
  return (
    <ScrollContent>
      <EmptyState icon={CloudOff} title={t("products.downloadFailed")} message={t(messageKey)}>
        <Button label={t("common.retry")} isLoading={isRunning} onPress={retrySync} />
      </EmptyState>
    </ScrollContent>
  );
}
