import { useEffect, useLayoutEffect } from "react";

import type {
  CameraPermission,
  CameraPreviewProps,
  CameraService,
} from "../../apps/mobile/src/platform/camera/CameraService";
import { type BarcodeEvent, convertBarcodeEvent } from "../../apps/mobile/src/platform/camera/expoCameraValues";
import type { Unsubscribe } from "../../apps/mobile/src/platform/Unsubscribe";

export class FakeCameraService implements CameraService {
  permission: CameraPermission = "granted";
  /** The user's answer to the system prompt. */
  promptResult: CameraPermission = "granted";
  /** What a preview reports after it has mounted. With "pending", the test calls previewProps.onReady. */
  startResult: "ready" | "error" | "pending" = "ready";
  /** null while the camera is off. */
  previewProps: CameraPreviewProps | null = null;
  wakeLockCount = 0;

  async getPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    if (this.permission !== "blocked") this.permission = this.promptResult;
    return this.permission;
  }

  keepScreenAwake(): Unsubscribe {
    this.wakeLockCount += 1;
    return () => (this.wakeLockCount -= 1);
  }

  Preview = (props: CameraPreviewProps): null => {
    useLayoutEffect(() => {
      this.previewProps = props;
      return () => {
        this.previewProps = null;
      };
    });
    useEffect(() => {
      if (this.startResult === "ready") this.previewProps?.onReady();
      if (this.startResult === "error") this.previewProps?.onError();
    }, []);
    return null;
  };

  /** Delivers events in the format of expo-camera. */
  emitBarcodes(...events: BarcodeEvent[]): void {
    if (!this.previewProps) throw new Error("emitBarcodes requires a mounted preview");
    for (const read of events.map(convertBarcodeEvent)) {
      if (read) this.previewProps.onRead(read);
    }
  }
}
