import { useTranslation } from "@luxkontor/i18n";
import { Button, DarkTheme, Sheet, YStack } from "@luxkontor/ui";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

import { useIsAppActive } from "../../../runtime/useRuntime";
import type { BatchTarget } from "../data/scanBatch";
import { useBatchCollector } from "../hooks/useBatchCollector";
import { useCameraAccess } from "../hooks/useCameraAccess";
import { useScanFlow } from "../hooks/useScanFlow";
import { BatchPanel } from "./BatchPanel";
import { BatchReviewSheet } from "./BatchReviewSheet";
import { CameraLayout } from "./CameraLayout";
import { ManualEntry } from "./ManualEntry";
import { NoCameraLayout } from "./NoCameraLayout";
import { RecentScansSheet } from "./RecentScansSheet";
import { FoundLaterNotice, ScanHint } from "./ScanNotices";
import { VariantChoiceSheet } from "./VariantChoiceSheet";

interface ScannerProps {
  /** Shown at the top left. */
  header: ReactNode;
  isBatchMode: boolean;
  target?: BatchTarget;
}

export function Scanner({ header, isBatchMode, target }: ScannerProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const { status, requestAccess, reportError } = useCameraAccess(isVisible);
  const collector = useBatchCollector(target);
  const flow = useScanFlow(isBatchMode ? collector.addMatch : undefined);
  const { sheetName, miss, showSheet } = flow;

  const closeSheet = (): void => showSheet(null);
  const batchPanelProps = { collector, isBatchMode, onReview: () => showSheet("review") };
  const foundLaterNotice = <FoundLaterNotice onPress={() => showSheet("recentScans")} />;

  return (
    <DarkTheme>
      {isFocused && <StatusBar style="light" />}
      <YStack flex={1} backgroundColor="background">
        {status === "granted" && (
          <CameraLayout header={header} flow={flow} isRunning={isVisible} onCameraError={reportError}>
            {foundLaterNotice}
            {sheetName === null && (
              <BatchPanel {...batchPanelProps} placeholder={<ScanHint isBatchMode={isBatchMode} />} />
            )}
          </CameraLayout>
        )}
        {status !== "granted" && status !== null && (
          <NoCameraLayout header={header} flow={flow} status={status} onRequestAccess={requestAccess}>
            <BatchPanel {...batchPanelProps} />
            {foundLaterNotice}
          </NoCameraLayout>
        )}
      </YStack>

      {status === "granted" && (sheetName === "entry" || miss !== null) && (
        <Sheet
          title={t("scanner.enterCode")}
          onClose={closeSheet}
          footer={sheetName === null && <Button label={t("scanner.continueScanning")} onPress={closeSheet} />}
        >
          <ManualEntry flow={flow} autoFocus={sheetName === "entry"} />
          {sheetName === "entry" && isBatchMode && <BatchPanel {...batchPanelProps} />}
        </Sheet>
      )}
      {sheetName === "recentScans" && <RecentScansSheet onSelect={flow.submitCode} onClose={closeSheet} />}
      {sheetName === "variantChoice" && (
        <VariantChoiceSheet variants={flow.ambiguousVariants} onSelect={flow.submitCode} onClose={closeSheet} />
      )}
      {sheetName === "review" && <BatchReviewSheet target={target} onClose={closeSheet} />}
    </DarkTheme>
  );
}
