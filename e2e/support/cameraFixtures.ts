import { writeFileSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createCameraVideo, type Label } from "./cameraVideo";
import { test as baseTest } from "./fixtures";

interface FakeCamera {
  /** Changes the image, also while the camera is running. null shows a blank carton. */
  showLabel(label: Label | null): void;
}

/** Runs in the page. Chromium's fake device has no facingMode, so expo-camera would mirror it as a front camera. */
function reportBackCamera(): void {
  // eslint-disable-next-line @typescript-eslint/unbound-method -- It is called with an explicit receiver.
  const { getSettings } = MediaStreamTrack.prototype;
  MediaStreamTrack.prototype.getSettings = function () {
    return { ...getSettings.call(this), facingMode: "environment" };
  };
}

/** A test whose browser has a camera. Using the camera fixture grants the permission. */
export const test = baseTest.extend<{ camera: FakeCamera }, { videoPath: string }>({
  videoPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideValue) => {
      const directory = await mkdtemp(path.join(tmpdir(), "luxkontor-camera-"));
      await provideValue(path.join(directory, "camera.y4m"));
      await rm(directory, { recursive: true });
    },
    { scope: "worker" },
  ],
  launchOptions: async ({ launchOptions, videoPath }, provideValue) => {
    const cameraFlags = ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${videoPath}`];
    await provideValue({ ...launchOptions, args: [...(launchOptions.args ?? []), ...cameraFlags] });
  },
  camera: async ({ context, videoPath, viewport }, provideValue) => {
    if (!viewport) throw new Error("viewport must be set to draw the camera image, got null");
    writeFileSync(videoPath, createCameraVideo(null, viewport));
    await context.grantPermissions(["camera"]);
    await context.addInitScript(reportBackCamera);
    await provideValue({
      // Chromium keeps the file open and reads it again for each frame, so it is overwritten without truncation.
      showLabel: (label) => writeFileSync(videoPath, createCameraVideo(label, viewport), { flag: "r+" }),
    });
  },
});
