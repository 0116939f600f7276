import { useTranslation } from "@luxkontor/i18n";
import { Button, Icon, Notice, Text, XStack, YStack } from "@luxkontor/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";

import { getErrorMessageKey } from "../../../runtime/errorMessages";
import { useIsOnline } from "../../../runtime/useRuntime";
import { type CatalogSync, useCatalogSync } from "../hooks/useCatalogSync";

function DownloadProgress({ downloadedCount, totalCount }: Pick<CatalogSync, "downloadedCount" | "totalCount">) {
  const { t } = useTranslation();
  const percentage = totalCount === 0 ? 0 : Math.round((100 * downloadedCount) / totalCount);
  return (
    <YStack gap={6}>
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap={12}>
        <Text variant="label">{t("products.downloading")}</Text>
        {totalCount > 0 && (
          <Text variant="caption">{t("products.downloadProgress", { downloadedCount, totalCount })}</Text>
        )}
      </XStack>
      <YStack
        role="progressbar"
        aria-label={t("products.downloading")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        borderRadius="pill"
        backgroundColor="border"
      >
        <YStack width={`${percentage}%`} minWidth={6} height={6} borderRadius="pill" backgroundColor="accent" />
      </YStack>
    </YStack>
  );
}

/** When the catalog was last updated, or the progress or failure of its first download. */
export function CatalogSyncStatus() {
  const { t, formatDayAndTime } = useTranslation();
  const isOnline = useIsOnline();
  const { isPending, completedAt, downloadedCount, totalCount, isRunning, error, retrySync } = useCatalogSync();
  const retryButton = <Button variant="link" label={t("common.retry")} isLoading={isRunning} onPress={retrySync} />;

  if (isPending) return null;
  if (completedAt) {
    return (
      <YStack alignItems="center">
        <XStack gap={6}>
          <Icon icon={RefreshCw} color="text-muted" size={14} />
          <Text variant="caption" flexShrink={1}>
            {t("products.updatedAt", { time: formatDayAndTime(completedAt) })}
          </Text>
        </XStack>
        {error !== null && isOnline && (
          <>
            <Text variant="caption" color="warning" textAlign="center">
              {t("products.updateFailed", { cause: t(getErrorMessageKey(error)) })}
            </Text>
            {retryButton}
          </>
        )}
      </YStack>
    );
  }
  if (error === null) return <DownloadProgress downloadedCount={downloadedCount} totalCount={totalCount} />;
  return (
    <Notice
      tone="warning"
      icon={CircleAlert}
      title={t(downloadedCount > 0 ? "products.downloadIncomplete" : "products.downloadFailed")}
      message={t(getErrorMessageKey(error))}
    >
      <XStack marginBottom={-12}>{retryButton}</XStack>
    </Notice>
  );
}
