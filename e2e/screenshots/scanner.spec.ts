import {
  DISCONTINUED_DOWNLIGHT,
  DOWNLIGHT,
  EPREL_BULB,
  HIGH_BAY,
  PANEL,
  UNKNOWN_EAN,
} from "../../dev/testing/seedValues";
import { test } from "../support/cameraFixtures";
import type { Label } from "../support/cameraVideo";
import { captureScreen } from "../support/captureScreen";
import { expect } from "../support/fixtures";

function createLabel({ ean, articleNo }: { ean: string; articleNo: string }): Label {
  return { symbology: "ean13", text: ean, caption: articleNo };
}

test("scanner", async ({ app, camera, page }) => {
  const { t } = app;
  await app.launchApp({ email: "customer@example.com", path: "scan" });
  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await captureScreen(page, "scan-single");

  camera.showLabel(createLabel({ ean: UNKNOWN_EAN, articleNo: "XR-200-840" }));
  await expect(app.getText(t("scanner.notFound"))).toBeVisible();
  await captureScreen(page, "scan-not-found");
  await app.pressControl(t("scanner.continueScanning"));

  await app.pressControl(t("scanner.batchMode"), "tab");
  for (const article of [PANEL, HIGH_BAY, DISCONTINUED_DOWNLIGHT]) {
    camera.showLabel(createLabel(article));
    await expect(app.getText(article.articleNo)).toBeVisible();
  }
  await captureScreen(page, "scan-discontinued");

  camera.showLabel(createLabel(DOWNLIGHT));
  await app.getControl(t("common.quantity"), "textbox").fill("6");
  await captureScreen(page, "scan-batch");

  await app.pressControl(/ 3 items · |^3 Artikel prüfen/);
  await captureScreen(page, "scan-review");
  camera.showLabel(null);
  await app.pressControl(t("common.close"));

  await app.pressControl(t("scanner.enterCode"));
  await app.getControl(t("scanner.codeLabel"), "textbox").fill("dl 150 83");
  await captureScreen(page, "scan-manual-entry");

  await page.context().setOffline(true);
  await app.getControl(t("scanner.codeLabel"), "textbox").fill("DL-200-830-WH");
  await page.keyboard.press("Enter");
  await expect(app.getText(t("scanner.pendingMessage"))).toBeVisible();
  await app.pressControl(t("common.close"));
  await app.pressControl(t("scanner.recentScans"));
  await captureScreen(page, "scan-recent");
});

test("energy label of several variants", async ({ app, camera, page, server }) => {
  // Each seeded variant has an EPREL ID of its own, which differs from its siblings' in the last digit.
  const siblingIdPattern = new RegExp(`"${EPREL_BULB.eprelId.slice(0, -1)}\\d"`, "g");
  await page.route(`${server.apiUrl}/catalog?*`, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(siblingIdPattern, `"${EPREL_BULB.eprelId}"`);
    await route.fulfill({ response, body });
  });
  await app.launchApp({ path: "scan" });

  camera.showLabel({ symbology: "qrcode", text: `https://eprel.ec.europa.eu/qr/${EPREL_BULB.eprelId}` });
  await expect(app.getText(app.t("scanner.ambiguousLabel"))).toBeVisible();
  await captureScreen(page, "scan-variant-choice");
});

test("scanner of a project room", async ({ app, camera, page }) => {
  const { t } = app;
  await app.launchApp({ path: "projects" });
  await app.pressControl(t("projects.newProject"));
  await app.getControl(t("projects.field_name"), "textbox").fill("Verwaltung Nord, Bauabschnitt 2");
  await app.pressControl(t("common.save"));
  await app.pressControl(t("projects.addProduct"));
  await app.getControl(t("projects.optionalRoom"), "textbox").fill("Foyer");
  await app.pressControl(t("projects.scanLabels"));

  camera.showLabel({ symbology: "itf14", text: DOWNLIGHT.cartonGtin, caption: `6 × ${DOWNLIGHT.articleNo}` });
  await expect(app.getText(t("scanner.carton", { quantity: 6 }))).toBeVisible();
  await captureScreen(page, "scan-project");
});

test("scanner without a camera", async ({ app, page }) => {
  const { t } = app;
  // Chromium denies every permission that is missing from a granted list.
  await page.context().clearPermissions();
  await app.launchApp({ path: "scan" });
  await expect(app.getText(t("scanner.undeterminedMessage"))).toBeVisible();
  await captureScreen(page, "scan-permission");

  await page.context().grantPermissions([]);
  await app.pressControl(t("scanner.allowCamera"));
  await expect(app.getText(t("scanner.deniedTitle"))).toBeVisible();
  await app.getControl(t("scanner.codeLabel"), "textbox").fill("2000001500018");
  await captureScreen(page, "scan-denied");
});

test("public product page", async ({ page, server }) => {
  await page.goto(`${server.apiUrl}/p/${DOWNLIGHT.articleNo}`);
  await captureScreen(page, "scan-product-page");
});
