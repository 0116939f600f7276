import { type BarcodeSettings, Camera, CameraView } from "expo-camera";
import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useRef } from "react";
import { Platform, StyleSheet } from "react-native";

import type { CameraPreviewProps, CameraService } from "./CameraService";
import { convertBarcodeEvent, convertPermission, convertZoomFactor } from "./expoCameraValues";

// iOS reads UPC-A as EAN-13. With both types listed it emits each read twice, which would confirm a misread.
const UPC_TYPES = Platform.OS === "ios" ? [] : (["upc_a"] as const);
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ["ean13", "ean8", ...UPC_TYPES, "code128", "itf14", "qr", "datamatrix"],
};

function ExpoCameraPreview({ isTorchOn, zoomFactor, onReady, onError, onRead }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  function handleCameraReady(): void {
    onReady();
    if (Platform.OS !== "ios") return;
    // Without a back camera, iOS reports readiness and no mount error.
    cameraRef.current?.getAvailableLensesAsync().then((lenses) => {
      if (lenses.length === 0) onError();
    }, console.warn);
  }

  // autofocus stays unset, because "on" focuses once and then locks.
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      zoom={convertZoomFactor(zoomFactor, Platform.OS)}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onCameraReady={handleCameraReady}
      onMountError={onError}
      onBarcodeScanned={(event) => {
        const read = convertBarcodeEvent(event);
        if (read) onRead(read);
      }}
    />
  );
}

export const expoCameraService: CameraService = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  keepScreenAwake() {
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
  },
  Preview: ExpoCameraPreview,
};
