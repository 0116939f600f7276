import { captureScreen } from "../support/captureScreen";
import { createActiveCustomer } from "../support/createActiveCustomer";
import { expect, test } from "../support/fixtures";
import type { PreviewApp } from "../support/PreviewApp";

const PORTRAIT_TABLET = { width: 820, height: 1180 };

async function waitForCatalog(app: PreviewApp): Promise<void> {
  await expect(app.getText(app.t("products.updatedAt", { time: "" }))).toBeAttached();
  await expect(app.getControl(app.t("dashboard.allProducts"))).toBeAttached();
}

test("dashboard of a customer", async ({ app, page, server }) => {
  const { t } = app;
  const user = await createActiveCustomer(server, app.language);
  await app.launchApp({ email: user.email });
  await expect(app.getControl(t("notifications.bellLabel", { count: 2 }))).toBeVisible();
  await expect(app.getControl(t("dashboard.allProjects"))).toBeAttached();
  await waitForCatalog(app);
  await captureScreen(page, "dashboard-permission-prompt");

  await app.pressControl(t("notifications.promptAccept"));
  await expect(app.getText(t("notifications.promptTitle"))).toBeHidden();
  await captureScreen(page, "dashboard");

  await page.context().setOffline(true);
  await expect(app.getText(t("dashboard.offline"))).toBeVisible();
  await captureScreen(page, "dashboard-offline");

  if (!test.info().project.name.includes("tablet")) return;
  await page.context().setOffline(false);
  await page.setViewportSize(PORTRAIT_TABLET);
  await captureScreen(page, "dashboard-portrait");
});

test("dashboard of a guest", async ({ app, page }) => {
  await app.launchApp();
  await waitForCatalog(app);
  await captureScreen(page, "dashboard-guest");
});

for (const [account, name, titleKey] of [
  ["pending", "pending", "dashboard.noOrdersTitle_pending"],
  ["customer", "empty", "dashboard.noOrdersTitle_approved"],
] as const) {
  test(`${name} dashboard`, async ({ app, page, server }) => {
    await app.launchApp({ email: (await server.createUser(account, { language: app.language })).email });
    await app.pressControl(app.t("notifications.promptDecline"));
    await expect(app.getText(app.t("notifications.promptTitle"))).toBeHidden();
    await expect(app.getText(app.t(titleKey))).toBeVisible();
    await waitForCatalog(app);
    await captureScreen(page, `dashboard-${name}`);
  });
}
