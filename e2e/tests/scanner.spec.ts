import { BOLLARD, DOWNLIGHT, HIGH_BAY, PANEL, PUNCTUATED_TUBE } from "../../dev/testing/seedValues";
import { findAccessibilityViolations } from "../support/accessibility";
import { test } from "../support/cameraFixtures";
import { expect } from "../support/fixtures";

const LABELS = [
  { symbology: "ean13", text: PANEL.ean, expectedName: PANEL.nameEn },
  { symbology: "code128", text: BOLLARD.articleNo, expectedName: BOLLARD.nameEn },
  { symbology: "gs1-128", text: `(10)27(01)0${HIGH_BAY.ean}`, expectedName: HIGH_BAY.nameEn },
  { symbology: "qrcode", text: "https://example.com/p/T8%2013.5%2F840", expectedName: PUNCTUATED_TUBE.nameEn },
] as const;

for (const { expectedName, ...label } of LABELS) {
  test(`the camera decodes ${label.symbology} and opens the product`, async ({ app, camera }) => {
    camera.showLabel(label);

    await app.launchApp({ path: "scan" });

    await expect(app.getControl(expectedName, "heading")).toBeVisible();
  });
}

test("a batch counts an ITF-14 carton and a Data Matrix label once each", async ({ app, camera }) => {
  await app.launchApp({ path: "scan" });
  await app.pressControl("Batch", "tab");

  camera.showLabel({ symbology: "itf14", text: DOWNLIGHT.cartonGtin });
  await expect(app.getControl("Review 1 item · €600.00")).toBeVisible();
  camera.showLabel({ symbology: "gs1datamatrix", text: `(21)A7(01)0${PANEL.ean}` });

  await expect(app.getControl("Review 2 items · €645.50")).toBeVisible();
});

test("a toast appears above the review button", async ({ app, camera }) => {
  await app.launchApp({ path: "scan" });
  await app.pressControl("Batch", "tab");
  for (const { ean, articleNo } of [PANEL, DOWNLIGHT]) {
    camera.showLabel({ symbology: "ean13", text: ean });
    await expect(app.getText(articleNo)).toBeVisible();
  }
  camera.showLabel(null);
  await app.pressControl(/^Review 2 items/);

  await app.pressControl(`Remove ${PANEL.articleNo}`);
  await app.pressControl("Close");

  await expect(async () => {
    const toastBox = await app.getControl(app.t("common.dismissMessage")).boundingBox();
    const buttonBox = await app.getControl(/^Review 1 item/).boundingBox();
    expect(toastBox && buttonBox && buttonBox.y - (toastBox.y + toastBox.height)).toBeGreaterThan(0);
  }).toPass({ timeout: 5000 });
});

test("the public product page shows its image and passes axe", async ({ page, server }) => {
  await page.goto(`${server.apiUrl}/p/T8%2013.5%2F840`);

  await expect(page.getByRole("img", { name: PUNCTUATED_TUBE.nameEn })).toHaveJSProperty("naturalWidth", 1600);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
