import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState } from "@luxkontor/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";

import { getErrorMessageKey } from "../runtime/errorMessages";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CircleAlert} title={t("errors.title")} message={t(getErrorMessageKey(error))}>
      <Button label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
