import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/chromium";

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };
const LOCALES = { de: "de-DE", en: "en-GB" };

const screenshotProjects = Object.entries({ phone: PHONE, tablet: TABLET }).flatMap(([device, viewport]) =>
  Object.entries(LOCALES).map(([language, locale]) => ({
    name: `screenshots-${device}-${language}`,
    testDir: "screenshots",
    timeout: 300_000,
    use: { viewport, locale },
  })),
);

export default defineConfig({
  globalSetup: "./support/globalSetup.ts",
  outputDir: "../test-results",
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    timezoneId: "Europe/Berlin",
    permissions: ["clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [{ name: "e2e", testDir: "tests", use: { viewport: PHONE, locale: LOCALES.en } }, ...screenshotProjects],
});
