import type { CodeRead, Point } from "../../../platform/camera/CameraService";
import { CodeTracker } from "./CodeTracker";

/** The reads of this interval are compared with each other, because each event holds only one code. */
const COLLECTION_INTERVAL_MS = 120;
/** How long an unknown code waits for a known one on the same label. */
const MISS_DELAY_MS = 800;

export interface ReadHandlers {
  /** Returns the ID of what text identifies, or null. */
  identifyCode: (text: string) => Promise<string | null>;
  /** While this returns true, codes stay in view and none is reported. */
  isPaused: () => boolean;
  onCode: (text: string) => void;
  onError: (error: unknown) => void;
}

export interface ReadProcessor {
  addRead: (read: CodeRead) => void;
  setViewfinderCenter: (center: Point) => void;
  handleCameraStart: () => void;
  handleCameraStop: () => void;
}

/** Reduces the camera's stream of reads to one onCode call per code that the user aims at. */
export function createReadProcessor(handlers: ReadHandlers): ReadProcessor {
  const tracker = new CodeTracker();
  let viewfinderCenter: Point | null = null;
  let collectedReads: CodeRead[] = [];
  let processing = Promise.resolve();
  let stopCount = 0;
  let collectionTimer: ReturnType<typeof setTimeout> | undefined;
  let missTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelMissTimer(): void {
    clearTimeout(missTimer);
    missTimer = undefined;
  }

  function reportMiss(): void {
    missTimer = undefined;
    const text = tracker.takeMiss();
    if (text !== null && !handlers.isPaused()) handlers.onCode(text);
  }

  async function processReads(reads: CodeRead[], time: number, initialStopCount: number): Promise<void> {
    const targetIds = new Map<string, string | null>();
    for (const text of new Set(reads.map((read) => read.text))) targetIds.set(text, await handlers.identifyCode(text));
    if (stopCount !== initialStopCount) return;

    const identifiedReads = reads.map((read) => ({ ...read, targetId: targetIds.get(read.text) ?? null }));
    tracker.recordReads(identifiedReads, time);
    if (handlers.isPaused()) tracker.removeUnreportedCodes();

    const text = tracker.takeHit(time, viewfinderCenter);
    if (text !== null) handlers.onCode(text);
    if (tracker.hasUnreportedMiss()) missTimer ??= setTimeout(reportMiss, MISS_DELAY_MS);
    else cancelMissTimer();
  }

  function flushReads(time: number): void {
    const reads = collectedReads;
    const initialStopCount = stopCount;
    collectedReads = [];
    processing = processing.then(() => processReads(reads, time, initialStopCount)).catch(handlers.onError);
  }

  return {
    addRead(read) {
      collectedReads.push(read);
      if (collectedReads.length > 1) return;
      const time = performance.now();
      collectionTimer = setTimeout(() => flushReads(time), COLLECTION_INTERVAL_MS);
    },
    setViewfinderCenter(center) {
      viewfinderCenter = center;
    },
    handleCameraStart: () => tracker.resumeTracking(performance.now()),
    handleCameraStop() {
      stopCount += 1;
      collectedReads = [];
      clearTimeout(collectionTimer);
      cancelMissTimer();
      tracker.suspendTracking(performance.now());
    },
  };
}
