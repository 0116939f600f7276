import { useEffect, useState } from "react";

import type { CameraPreviewProps } from "../../../platform/camera/CameraService";
import { useServices } from "../../../runtime/useRuntime";
import type { ReadProcessor } from "../lib/createReadProcessor";

interface RunningCameraProps extends Pick<CameraPreviewProps, "isTorchOn" | "zoomFactor" | "onError"> {
  processor: ReadProcessor;
}

/** Runs the camera and keeps the screen awake while it is mounted. Android can stop the camera only by unmounting. */
export function RunningCamera({ processor, isTorchOn, zoomFactor, onError }: RunningCameraProps) {
  const { camera } = useServices();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => camera.keepScreenAwake(), [camera]);
  useEffect(() => processor.handleCameraStop, [processor]);

  return (
    <camera.Preview
      // A value that is set before the camera is ready has no effect.
      isTorchOn={isReady && isTorchOn}
      zoomFactor={isReady ? zoomFactor : 1}
      onReady={() => {
        setIsReady(true);
        processor.handleCameraStart();
      }}
      onError={onError}
      onRead={processor.addRead}
    />
  );
}
