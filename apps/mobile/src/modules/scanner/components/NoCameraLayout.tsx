import { type MessageKey, useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, IconButton, Screen, ScrollContent, XStack, YStack } from "@luxkontor/ui";
import CameraOff from "lucide-react-native/icons/camera-off";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import type { PropsWithChildren, ReactNode } from "react";

import { useDataMutation } from "../../../runtime/useDataMutation";
import type { CameraStatus } from "../hooks/useCameraAccess";
import type { ScanFlow } from "../hooks/useScanFlow";
import { ManualEntry } from "./ManualEntry";

const MAX_WIDTH = 560;

interface ExplanationProps {
  status: Exclude<CameraStatus, "granted">;
  onRequestAccess: () => void;
}

const EXPLANATIONS: Record<ExplanationProps["status"], { title: MessageKey; message: MessageKey }> = {
  undetermined: { title: "scanner.undeterminedTitle", message: "scanner.undeterminedMessage" },
  denied: { title: "scanner.deniedTitle", message: "scanner.deniedMessage" },
  blocked: { title: "scanner.deniedTitle", message: "scanner.blockedMessage" },
  unavailable: { title: "scanner.unavailableTitle", message: "scanner.unavailableMessage" },
};

function CameraExplanation({ status, onRequestAccess }: ExplanationProps) {
  const { t } = useTranslation();
  const { mutate: openSettings } = useDataMutation(({ services }) => services.links.openSystemSettings());
  const { title, message } = EXPLANATIONS[status];
  return (
    <EmptyState icon={status === "undetermined" ? ScanBarcode : CameraOff} title={t(title)} message={t(message)}>
      {status !== "blocked" && (
        <Button
          label={t(status === "unavailable" ? "common.retry" : "scanner.allowCamera")}
          onPress={onRequestAccess}
        />
      )}
      {(status === "blocked" || status === "denied") && (
        <Button
          variant={status === "blocked" ? "primary" : "secondary"}
          label={t("common.openSettings")}
          onPress={openSettings}
        />
      )}
    </EmptyState>
  );
}

interface NoCameraLayoutProps extends ExplanationProps {
  header: ReactNode;
  flow: ScanFlow;
}

/** The entry field comes first, so that it and its suggestions stay above the keyboard. */
export function NoCameraLayout({ header, flow, children, ...props }: PropsWithChildren<NoCameraLayoutProps>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent contentContainerStyle={{ maxWidth: MAX_WIDTH, paddingTop: 12 }}>
        <XStack justifyContent="space-between" gap={8}>
          <YStack flexShrink={1}>{header}</YStack>
          <IconButton
            variant="circle"
            icon={RotateCcwClock}
            label={t("scanner.recentScans")}
            onPress={() => flow.showSheet("recentScans")}
          />
        </XStack>
        <ManualEntry flow={flow} />
        {children}
        <CameraExplanation {...props} />
      </ScrollContent>
    </Screen>
  );
}
