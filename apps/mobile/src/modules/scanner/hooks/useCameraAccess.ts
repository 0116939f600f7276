import { useEffect, useState } from "react";

import type { CameraPermission } from "../../../platform/camera/CameraService";
import { useServices } from "../../../runtime/useRuntime";

export type CameraStatus = CameraPermission | "unavailable";

export interface CameraAccess {
  /** null until the permission has been read. */
  status: CameraStatus | null;
  /** Asks for the permission if it is missing, and retries after an error. */
  requestAccess: () => void;
  reportError: () => void;
}

/** Reads the permission again each time isVisible becomes true, because the system settings can change it. */
export function useCameraAccess(isVisible: boolean): CameraAccess {
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraStatus | null>(null);

  useEffect(() => {
    if (isVisible) camera.getPermission().then(setStatus, () => setStatus("unavailable"));
  }, [camera, isVisible]);

  const reportError = (): void => setStatus("unavailable");
  return { status, reportError, requestAccess: () => void camera.requestPermission().then(setStatus, reportError) };
}
