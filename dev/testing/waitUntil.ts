import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;

export async function waitUntil(checkCondition: () => boolean | Promise<boolean>, timeoutMs = 30_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await checkCondition())) {
    if (Date.now() > deadline)
      throw new Error(`checkCondition is false after ${timeoutMs} ms: ${String(checkCondition)}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
