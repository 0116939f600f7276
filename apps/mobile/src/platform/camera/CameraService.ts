import type { ComponentType } from "react";

import type { Unsubscribe } from "../Unsubscribe";

/** After "denied" the app may ask again. Only the system settings can lift "blocked". */
export type CameraPermission = "undetermined" | "granted" | "denied" | "blocked";

/** In points, from the top left corner of the preview. */
export interface Point {
  x: number;
  y: number;
}

/** One decoded symbol in one camera frame. */
export interface CodeRead {
  text: string;
  /** True for QR and Data Matrix. A linear symbol can be misread as another valid one. */
  hasErrorCorrection: boolean;
  /** null when the decoder reports no bounds. */
  center: Point | null;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** The approximate magnification, from 1 to MAX_ZOOM_FACTOR. */
  zoomFactor: number;
  onReady: () => void;
  /** Called when the device has no camera or the camera cannot start. */
  onError: () => void;
  /** Called repeatedly while a symbol is in view. It must keep its identity while the preview is mounted. */
  onRead: (read: CodeRead) => void;
}

export const MAX_ZOOM_FACTOR = 8;

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  keepScreenAwake(): Unsubscribe;
  /** Fills its parent. The camera runs while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
