import { useTranslation } from "@luxkontor/i18n";
import { useShowToast } from "@luxkontor/ui";
import { useEffect } from "react";

import { isStorageFullError } from "../../../runtime/errorMessages";
import { useIsAppActive, useRuntimeState } from "../../../runtime/useRuntime";

/** Tells the user when full storage stops a sync, and again on each resume until the sync succeeds. */
export function useStorageFullNotice(): void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isActive = useIsAppActive();
  const isStorageFull = useRuntimeState(({ syncStatuses }) =>
    Object.values(syncStatuses).some((status) => isStorageFullError(status.error)),
  );

  useEffect(() => {
    if (isStorageFull && isActive) showToast({ message: t("errors.syncStorageFull") });
  }, [isStorageFull, isActive, showToast, t]);
}
