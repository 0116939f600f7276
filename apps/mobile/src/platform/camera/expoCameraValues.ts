import type { BarcodeScanningResult, PermissionResponse } from "expo-camera";

import type { CameraPermission, CodeRead, Point } from "./CameraService";

// expo-camera scales its zoom prop to the lens's maximum and does not report that maximum, so these are assumed.
const ASSUMED_IOS_MAX_ZOOM_FACTOR = 64;
const ASSUMED_ANDROID_MAX_ZOOM_FACTOR = 8;

export type BarcodeEvent = Partial<BarcodeScanningResult>;

function getCenter(bounds: BarcodeEvent["bounds"]): Point | null {
  // iOS reports a linear symbol as a line, so one of its two dimensions can be 0.
  if (!bounds || (bounds.size.width === 0 && bounds.size.height === 0)) return null;
  return { x: bounds.origin.x + bounds.size.width / 2, y: bounds.origin.y + bounds.size.height / 2 };
}

/** Returns null for an event without content. */
export function convertBarcodeEvent({ type, data, raw, bounds }: BarcodeEvent): CodeRead | null {
  // On Android, data is a display value that can omit parts of raw, and a missing value arrives as "null".
  const text = [raw, data].find((value) => value && value !== "null");
  if (!text) return null;
  return { text, hasErrorCorrection: type === "qr" || type === "datamatrix", center: getCenter(bounds) };
}

export function convertPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  const permission: CameraPermission = `${status}`;
  return permission === "denied" && !canAskAgain ? "blocked" : permission;
}

/** Returns the zoom prop, from 0 to 1, which is exponential on iOS and linear on Android. */
export function convertZoomFactor(zoomFactor: number, platform: string): number {
  if (platform === "ios") return Math.log(zoomFactor) / Math.log(ASSUMED_IOS_MAX_ZOOM_FACTOR);
  return zoomFactor === 1 ? 0 : zoomFactor / ASSUMED_ANDROID_MAX_ZOOM_FACTOR;
}
