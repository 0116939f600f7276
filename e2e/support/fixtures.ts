import { expect, test as baseTest } from "@playwright/test";

import { DevApi } from "../../dev/testing/DevApi";
import { PreviewApp } from "./PreviewApp";

export { expect };

export const test = baseTest.extend<{ server: DevApi; app: PreviewApp }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: ({}, provideValue) => provideValue(new DevApi(process.env.TEST_API_URL ?? "")),
  app: async ({ page, locale, server }, provideValue) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await provideValue(new PreviewApp(page, locale?.startsWith("de") ? "de" : "en", server.apiUrl));
    expect(uncaughtErrors).toEqual([]);
  },
});
