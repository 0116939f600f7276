import type { CodeRead, Point } from "../../../platform/camera/CameraService";

/** A code has left the view after this time without a read. */
export const OUT_OF_VIEW_MS = 1500;
/** How long a code's last position counts. It exceeds the 500 ms for which expo-camera withholds identical events. */
const POSITION_LIFETIME_MS = 700;

export interface IdentifiedRead extends CodeRead {
  /** What the code identifies, such as a variant's ID; null for an unknown code. */
  targetId: string | null;
}

interface TrackedCode extends IdentifiedRead {
  readCount: number;
  firstReadTime: number;
  lastReadTime: number;
  isReported: boolean;
}

function isConfirmed(code: TrackedCode): boolean {
  return code.readCount >= (code.hasErrorCorrection ? 1 : 2);
}

function isNearer(first: Point | null, second: Point | null, origin: Point | null): boolean {
  if (!first || !second || !origin) return false;
  const getDistance = ({ x, y }: Point): number => Math.hypot(x - origin.x, y - origin.y);
  return getDistance(first) < getDistance(second);
}

/** Tracks the codes in the camera's view and decides which one the user means. Times are in milliseconds. */
export class CodeTracker {
  /** In the order of their first read. */
  private codes: TrackedCode[] = [];
  private isSuspended = false;

  recordReads(reads: IdentifiedRead[], time: number): void {
    this.resumeTracking(time);
    this.removeExpiredCodes(time);
    for (const read of reads) {
      const code = this.codes.find(({ text }) => text === read.text);
      if (code) Object.assign(code, read, { readCount: code.readCount + 1, lastReadTime: time });
      else this.codes.push({ ...read, readCount: 1, firstReadTime: time, lastReadTime: time, isReported: false });
    }
    // An unknown code beside a known one is a serial number or a parcel label.
    if (this.getKnownCodes().length > 0) this.codes = this.codes.filter((code) => code.targetId || code.isReported);
  }

  /** Returns the text of the known code that the reads at time select. A code in view is returned once. */
  takeHit(time: number, viewfinderCenter: Point | null): string | null {
    const knownCodes = this.getKnownCodes();
    const hit = knownCodes.find(
      (code) => !code.isReported && code.lastReadTime === time && this.isNearestCode(code, viewfinderCenter),
    );
    if (!hit) return null;

    // One label often carries several codes of the same article.
    const isRepetition = knownCodes.some((code) => code.isReported && code.targetId === hit.targetId);
    hit.isReported = true;
    return isRepetition ? null : hit.text;
  }

  hasUnreportedMiss(): boolean {
    return this.getUnreportedMisses().length > 0;
  }

  /** Returns the text of the first unknown code, once for all unknown codes in view. */
  takeMiss(): string | null {
    const misses = this.getUnreportedMisses();
    for (const code of misses) code.isReported = true;
    return misses[0]?.text ?? null;
  }

  removeUnreportedCodes(): void {
    this.codes = this.codes.filter((code) => code.isReported);
  }

  /** Call when the camera stops. The codes in view count as reported and as still in view when it starts again. */
  suspendTracking(time: number): void {
    if (this.isSuspended) return;
    this.removeExpiredCodes(time);
    this.codes = this.codes.filter(isConfirmed).map((code) => ({ ...code, isReported: true }));
    this.isSuspended = true;
  }

  resumeTracking(time: number): void {
    if (!this.isSuspended) return;
    for (const code of this.codes) code.lastReadTime = time;
    this.isSuspended = false;
  }

  private removeExpiredCodes(time: number): void {
    this.codes = this.codes.filter((code) => time - code.lastReadTime < OUT_OF_VIEW_MS);
  }

  /** Compares code with the known codes that were read beside it. Without bounds, the first confirmed one wins. */
  private isNearestCode(code: TrackedCode, viewfinderCenter: Point | null): boolean {
    const startTime = Math.max(code.firstReadTime, code.lastReadTime - POSITION_LIFETIME_MS);
    // Android reports one code per frame, so a nearer code may still lack its second read.
    const unconfirmedCodes = this.codes.filter((other) => other.targetId !== null && !isConfirmed(other));
    const nearestCode = [...this.getKnownCodes(), ...unconfirmedCodes]
      .filter((other) => other.lastReadTime >= startTime)
      .reduce((nearest, other) => (isNearer(other.center, nearest.center, viewfinderCenter) ? other : nearest));
    return nearestCode === code;
  }

  private getKnownCodes(): TrackedCode[] {
    return this.codes.filter((code) => code.targetId !== null && isConfirmed(code));
  }

  private getUnreportedMisses(): TrackedCode[] {
    return this.codes.filter((code) => code.targetId === null && isConfirmed(code) && !code.isReported);
  }
}
