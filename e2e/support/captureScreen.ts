import path from "node:path";

import { expect, type Page, test } from "@playwright/test";

import { REPOSITORY_DIRECTORY } from "../../dev/paths";
import { findAccessibilityViolations } from "./accessibility";

const SMALL_PHONE = { width: 320, height: 640 };
const ANIMATION_DURATION_MS = 300;

/** Writes the current screen in both themes, and on a phone also 320 wide, and checks it with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { name: projectName, use: options } = test.info().project;
  const directory = path.join(REPOSITORY_DIRECTORY, "screenshots", projectName.replace("screenshots-", ""));

  async function writeScreenshot(suffix: string, colorScheme: "light" | "dark"): Promise<void> {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(directory, `${name}-${suffix}.png`) });
  }

  await writeScreenshot("dark", "dark");
  await writeScreenshot("light", "light");
  expect.soft(await findAccessibilityViolations(page), `axe findings on ${name}`).toEqual([]);

  if (projectName.includes("phone") && options.viewport) {
    await page.setViewportSize(SMALL_PHONE);
    await writeScreenshot("320", "light");
    await page.setViewportSize(options.viewport);
  }
}
