import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, ListCard, ListSkeleton, Sheet, Text } from "@luxkontor/ui";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import { useState } from "react";

import { ErrorState } from "../../../components/ErrorState";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { acknowledgeScans, clearRecentScans } from "../data/recentScans";
import { useRecentScans } from "../hooks/useScanData";
import { RecentScanRow } from "./RecentScanRow";

interface RecentScansSheetProps {
  /** Called after onClose, with the text of the scan to repeat. */
  onSelect: (text: string) => void;
  onClose: () => void;
}

export function RecentScansSheet({ onSelect, onClose }: RecentScansSheetProps) {
  const { t } = useTranslation();
  const scansQuery = useRecentScans();
  const acknowledgement = useDataMutation(acknowledgeScans);
  const clearing = useDataMutation(clearRecentScans);
  const [isConfirming, setIsConfirming] = useState(false);
  const scans = scansQuery.data ?? [];

  function closeSheet(): void {
    acknowledgement.mutate(scans);
    onClose();
  }

  const footer = isConfirming ? (
    <>
      <Text color="text-muted">{t("scanner.clearRecentMessage")}</Text>
      <Button variant="danger" label={t("common.delete")} onPress={clearing.mutate} />
      <Button variant="secondary" label={t("common.cancel")} onPress={() => setIsConfirming(false)} />
    </>
  ) : (
    <Button variant="secondary" label={t("scanner.clearRecentScans")} onPress={() => setIsConfirming(true)} />
  );
  return (
    <Sheet title={t("scanner.recentScans")} onClose={closeSheet} footer={scans.length > 0 && footer}>
      {scansQuery.isPending && <ListSkeleton rowCount={3} hasImages />}
      {scansQuery.isError && <ErrorState error={scansQuery.error} onRetry={scansQuery.refetch} />}
      {scansQuery.isSuccess && scans.length === 0 && (
        <EmptyState
          icon={RotateCcwClock}
          title={t("scanner.emptyRecentTitle")}
          message={t("scanner.emptyRecentMessage")}
        >
          <Button label={t("scanner.continueScanning")} onPress={onClose} />
        </EmptyState>
      )}
      <ListCard>
        {scans.map((scan) => (
          <RecentScanRow
            key={scan.text}
            scan={scan}
            onPress={() => {
              closeSheet();
              onSelect(scan.text);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
