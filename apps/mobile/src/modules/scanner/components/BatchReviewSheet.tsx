import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, ListSkeleton, Sheet, Text, XStack } from "@luxkontor/ui";
import ListPlus from "lucide-react-native/icons/list-plus";
import { useState } from "react";

import { ErrorState } from "../../../components/ErrorState";
import { AddToProjectSheet } from "../../projects/components/AddToProjectSheet";
import { type BatchTarget, moveBatchLinesToProject } from "../data/scanBatch";
import { useScanBatch, useSetBatchQuantities } from "../hooks/useScanData";
import { BatchLineList } from "./BatchLineList";
import { MoveToCartButton, MoveToProjectButton } from "./MoveBatchButtons";

export function BatchReviewSheet({ target, onClose }: { target: BatchTarget; onClose: () => void }) {
  const { t, formatMoney } = useTranslation();
  const batchQuery = useScanBatch(target);
  const setQuantities = useSetBatchQuantities(target);
  const [isChoosingProject, setIsChoosingProject] = useState(false);
  const { lines = [], activeLines = [], netCents = 0 } = batchQuery.data ?? {};

  if (isChoosingProject) {
    return (
      <AddToProjectSheet
        lines={activeLines}
        saveAddition={moveBatchLinesToProject}
        onAdded={onClose}
        onClose={() => setIsChoosingProject(false)}
      />
    );
  }

  const footer = activeLines.length > 0 && (
    <>
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap={8} marginBottom={4}>
        <Text color="text-muted">{t("scanner.netTotal", { count: activeLines.length })}</Text>
        <Text variant="subtitle">{formatMoney(netCents)}</Text>
      </XStack>
      {target ? (
        <MoveToProjectButton target={target} />
      ) : (
        <>
          <MoveToCartButton />
          <Button variant="secondary" label={t("projects.addToProject")} onPress={() => setIsChoosingProject(true)} />
        </>
      )}
    </>
  );
  return (
    <Sheet title={t("scanner.reviewTitle")} onClose={onClose} footer={footer}>
      {batchQuery.isPending && <ListSkeleton rowCount={2} hasImages />}
      {batchQuery.isError && <ErrorState error={batchQuery.error} onRetry={batchQuery.refetch} />}
      {batchQuery.isSuccess && lines.length === 0 && (
        <EmptyState icon={ListPlus} title={t("scanner.emptyBatchTitle")} message={t("scanner.batchHint")}>
          <Button label={t("scanner.continueScanning")} onPress={onClose} />
        </EmptyState>
      )}
      {lines.length > 0 && <BatchLineList lines={lines} onChange={setQuantities} />}
    </Sheet>
  );
}
