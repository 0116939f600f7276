import { useTranslation } from "@luxkontor/i18n";
import { Button, Card, Notice } from "@luxkontor/ui";
import type { ReactNode } from "react";

import { getErrorMessageKey } from "../../../runtime/errorMessages";
import type { BatchCollector } from "../hooks/useBatchCollector";
import { useScanBatch } from "../hooks/useScanData";
import { AddedHit, DiscontinuedHit } from "./BatchHits";

interface BatchPanelProps {
  collector: BatchCollector;
  isBatchMode: boolean;
  /** Shown while there is no hit. */
  placeholder?: ReactNode;
  onReview: () => void;
}

/** The last hit and the review button. The button also appears in single mode, so that no batch is forgotten. */
export function BatchPanel({ collector, isBatchMode, placeholder, onReview }: BatchPanelProps) {
  const { t, formatMoney } = useTranslation();
  const { data: batch, error } = useScanBatch(collector.target);
  const lines = batch?.lines ?? [];
  const hit = isBatchMode ? collector.lastHit : null;
  const hitLine = lines.find((line) => line.variantId === hit?.variant.id);

  let content = placeholder;
  if (error) content = <Notice tone="danger" message={t(getErrorMessageKey(error))} />;
  else if (hit && !hit.variant.isActive) content = <DiscontinuedHit hit={hit} collector={collector} />;
  else if (hit && hitLine) content = <AddedHit hit={hit} line={hitLine} collector={collector} />;

  const reviewButton = batch && lines.length > 0 && (
    <Button
      variant={isBatchMode ? "primary" : "secondary"}
      label={t("scanner.review", { count: lines.length, total: formatMoney(batch.netCents) })}
      onPress={() => {
        // The review can change the quantity to which an undo would return.
        collector.clearLastHit();
        onReview();
      }}
    />
  );
  if (!content) return reviewButton;
  return (
    <Card gap={12}>
      {content}
      {reviewButton}
    </Card>
  );
}
