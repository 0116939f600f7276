import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

/** The preview saves its database to a file after each commit. Makes that fail from the next page load on. */
async function fillStorage(page) {
  await page.addInitScript(() => {
    FileSystemFileHandle.prototype.createWritable = () => Promise.reject(new Error("database or disk is full"));
  });
}

test("full storage at the first launch", async ({ app, page }) => {
  await fillStorage(page);
  await app.openPath();
  await expect(app.getText(app.t("errors.storage_full"))).toBeVisible();
  await captureScreen(page, "storage-full-launch");
});

test("full storage during a sync", async ({ app, page }) => {
  await app.launchApp({ email: "customer@example.com" });
  await expect(app.getText(/LK-\d{4}/)).toBeVisible();
  await fillStorage(page);
  await app.openPath();
  await expect(app.getText(app.t("errors.syncStorageFull"))).toBeVisible();
  await captureScreen(page, "storage-full-sync");
});
