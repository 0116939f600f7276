import { captureScreen } from "../support/captureScreen";
import { createActiveCustomer } from "../support/createActiveCustomer";
import { expect, test } from "../support/fixtures";

test("banner, inbox and settings", async ({ app, page, server }) => {
  const { t } = app;
  const user = await createActiveCustomer(server, app.language);
  await app.launchApp({ email: user.email });
  await app.pressControl(t("notifications.promptDecline"));
  await expect(app.getControl(t("notifications.bellLabel", { count: 2 }))).toBeVisible();

  await server.setOrderStatus(user.confirmedOrderId, "shipped");
  const dismissButton = app.getControl(t("notifications.dismissBanner"));
  // The banner stays while it has the focus.
  await dismissButton.press("Shift+Tab");
  await captureScreen(page, "notification-banner");
  await dismissButton.click();

  await app.pressControl(t("notifications.bellLabel", { count: 3 }));
  await expect(app.getControl(t("notifications.markAllRead"))).toBeVisible();
  await captureScreen(page, "notifications");

  await app.pressControl(t("notifications.settingsTitle"));
  await expect(app.getText(t("notifications.allowPermission"))).toBeVisible();
  await captureScreen(page, "notification-settings-requestable");

  await app.getText(t("notifications.allowPermission")).click();
  await expect(app.getText(t("notifications.permissionGranted"))).toBeVisible();
  await captureScreen(page, "notification-settings");

  await page.context().setOffline(true);
  await expect(app.getText(t("notifications.settingsOffline"))).toBeAttached();
  await captureScreen(page, "notification-settings-offline");
});

test("empty inbox and denied permission", async ({ app, page, server }) => {
  const { t } = app;
  const { email } = await server.createUser("customer", { language: app.language });
  await page.addInitScript(() => localStorage.setItem("pushPromptResult", "denied"));
  await app.launchApp({ email, path: "notifications" });
  await expect(app.getText(t("notifications.emptyTitle"))).toBeVisible();
  await captureScreen(page, "notifications-empty");

  await app.pressControl(t("notifications.settingsTitle"));
  await app.getText(t("notifications.allowPermission")).click();
  await expect(app.getText(t("notifications.permissionDenied"))).toBeVisible();
  await captureScreen(page, "notification-settings-denied");
});

test("inbox of a guest", async ({ app, page }) => {
  await app.launchApp({ path: "notifications" });
  await expect(app.getText(app.t("notifications.guestTitle"))).toBeVisible();
  await captureScreen(page, "notifications-guest");
});
