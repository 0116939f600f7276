import { useTranslation } from "@luxkontor/i18n";
import { BottomBar, XStack, YStack } from "@luxkontor/ui";
import Flashlight from "lucide-react-native/icons/flashlight";
import Keyboard from "lucide-react-native/icons/keyboard";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { GestureDetector, usePinchGesture } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_ZOOM_FACTOR } from "../../../platform/camera/CameraService";
import { useReadProcessor } from "../hooks/useReadProcessor";
import type { ScanFlow } from "../hooks/useScanFlow";
import { OverlayButton, ZoomButtons } from "./CameraControls";
import { RunningCamera } from "./RunningCamera";
import { SyncIndicator } from "./ScanNotices";
import { Viewfinder } from "./Viewfinder";

const HEADER_HEIGHT = 60;
const PORTRAIT_PANEL_STYLE = { flexShrink: 1, alignSelf: "center", width: "100%", maxWidth: 480 } as const;
const LANDSCAPE_PANEL_STYLE = { flexShrink: 1, alignSelf: "flex-end", width: 380, maxHeight: "100%" } as const;

interface CameraLayoutProps {
  header: ReactNode;
  flow: ScanFlow;
  isRunning: boolean;
  onCameraError: () => void;
}

/** The camera image with its controls. children appear below the viewfinder, in landscape beside it. */
export function CameraLayout({
  header,
  flow,
  isRunning,
  onCameraError,
  children,
}: PropsWithChildren<CameraLayoutProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomFactor, setZoomFactor] = useState(1);
  const processor = useReadProcessor(flow.sheetName !== null || flow.miss !== null, flow.submitCode);
  const isLandscape = width > height;

  function scaleZoom({ scaleChange }: { scaleChange: number }): void {
    setZoomFactor((factor) => Math.min(Math.max(factor * scaleChange, 1), MAX_ZOOM_FACTOR));
  }
  const pinchGesture = usePinchGesture({ disableReanimated: true, onUpdate: scaleZoom, testID: "zoomGesture" });

  return (
    <GestureDetector gesture={pinchGesture}>
      <View style={{ flex: 1 }}>
        {isRunning && (
          <RunningCamera processor={processor} isTorchOn={isTorchOn} zoomFactor={zoomFactor} onError={onCameraError} />
        )}
        <XStack position="absolute" zIndex={1} top={insets.top + 12} left={16} right={16} gap={8}>
          <YStack flexShrink={1} marginRight="auto">
            {header}
          </YStack>
          <OverlayButton
            icon={Flashlight}
            label={t("scanner.torch")}
            isChecked={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          <OverlayButton icon={Keyboard} label={t("scanner.enterCode")} onPress={() => flow.showSheet("entry")} />
        </XStack>
        <YStack
          flex={1}
          flexDirection={isLandscape ? "row" : "column"}
          justifyContent="space-between"
          paddingTop={insets.top + HEADER_HEIGHT}
          paddingBottom={insets.bottom}
        >
          <Viewfinder
            isLandscape={isLandscape}
            onCenterChange={processor.setViewfinderCenter}
            status={flow.isSyncing && <SyncIndicator />}
          >
            <YStack width="touch" />
            <ZoomButtons zoomFactor={zoomFactor} onChange={setZoomFactor} />
            <OverlayButton
              icon={RotateCcwClock}
              label={t("scanner.recentScans")}
              onPress={() => flow.showSheet("recentScans")}
            />
          </Viewfinder>
          <BottomBar style={isLandscape ? LANDSCAPE_PANEL_STYLE : PORTRAIT_PANEL_STYLE}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={{ flexGrow: 0 }}
              contentContainerStyle={{ gap: 8, padding: 12 }}
            >
              {children}
            </ScrollView>
          </BottomBar>
        </YStack>
      </View>
    </GestureDetector>
  );
}
