import { submitPageForm, waitForMailedLink } from "../support/accountPages";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

test("onboarding and a guest's account", async ({ app, page }) => {
  const { t } = app;
  await app.openPath("account");
  await expect(app.getText(t("onboarding.tagline"))).toBeVisible();
  await captureScreen(page, "onboarding");

  await app.pressControl(t("session.continueAsGuest"));
  await expect(app.getText(t("account.guestTitle"))).toBeVisible();
  await captureScreen(page, "account-guest");

  await app.pressControl(new RegExp(t("account.guestTitle")));
  await expect(app.getText(t("session.benefit_prices"))).toBeVisible();
  await captureScreen(page, "sign-in");

  await app.signIn("pending@example.com");
  await expect(app.getText(t("account.pendingTitle"))).toBeVisible();
  await captureScreen(page, "account-pending");
});

test("onboarding on a tablet in portrait", async ({ app, page }, { project }) => {
  test.skip(project.name.includes("phone"));
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.openPath();
  await expect(app.getText(app.t("onboarding.tagline"))).toBeVisible();
  await captureScreen(page, "onboarding-portrait");
});

test("a customer's account", async ({ app, context, page }) => {
  const { t } = app;
  await app.launchApp({ email: "customer@example.com", path: "account" });
  await expect(app.getText(t("addresses.title"))).toBeVisible();
  await captureScreen(page, "account");

  await app.pressControl(t("account.deleteAccount"));
  await captureScreen(page, "account-deletion");
  await app.pressControl(t("common.cancel"));

  await app.pressControl(t("account.signOut"));
  await expect(app.getText(t("account.signOutMessage"))).toBeVisible();
  await captureScreen(page, "sign-out");
  await app.pressControl(t("common.cancel"));
  await captureScreen(page, "account-legal");

  await app.pressControl(new RegExp(t("account.profileAndCompany")));
  await captureScreen(page, "profile");

  await app.openPath("account");
  await app.pressControl(t("addresses.title"));
  await expect(app.getText(t("addresses.companyHint"))).toBeVisible();
  await captureScreen(page, "addresses");

  await app.pressControl(t("addresses.add"));
  await captureScreen(page, "address-form");
  await app.pressControl(t("common.save"));
  await captureScreen(page, "address-form-errors");
  await app.pressControl(t("common.close"));

  await context.setOffline(true);
  await expect(app.getText(t("addresses.offlineHint"))).toBeVisible();
  await captureScreen(page, "addresses-offline");
});

test("a withdrawn approval and a sign-out with an unsynced change", async ({ app, context, page, server }) => {
  const { t } = app;
  const user = await server.createUser();
  await app.launchApp({ email: user.email, path: "p/DL-150-830-WH" });
  await expect(app.getText(/80[.,]00/)).toBeVisible();
  await server.requestJson(`/dev/users/${user.id}/withdraw-approval`, {});
  await expect(app.getText(/80[.,]00/)).toBeHidden();

  await context.setOffline(true);
  await app.pressControl(new RegExp(t("catalog.addToCart")));
  await app.pressControl(/back/i, "link");
  await app.openTab("dashboard");
  await app.pressControl(t("account.title"));
  await expect(app.getText(t("account.rejectedTitle"))).toBeVisible();
  await expect(app.getText(t("cart.linesAdded", { count: 1 }))).toBeHidden();
  await captureScreen(page, "account-rejected");

  await app.pressControl(t("account.signOut"));
  await expect(app.getText(t("account.unsyncedMessage"))).toBeVisible();
  await captureScreen(page, "sign-out-unsynced");
});

test("the server's account pages", async ({ app, page, server }, { project }) => {
  const email = `${project.name.replace("screenshots", "demo")}@example.com`;
  await app.openPath();
  const popup = await app.openPopup(app.t("common.signIn"));
  await popup.waitForURL(/sign-in/);
  await page.goto(popup.url());
  await popup.close();
  await captureScreen(page, "page-sign-in");

  const signInUrl = page.url();
  await submitPageForm(page, { email, password: "incorrect-password" });
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "page-sign-in-error");

  await page.locator('a[href^="/auth/forgot-password"]').click();
  await page.waitForURL(/forgot-password/);
  await captureScreen(page, "page-forgot-password");

  await page.goto(signInUrl);
  await page.locator('a[href^="/auth/register"]').click();
  await page.waitForURL(/register/);
  await captureScreen(page, "page-register");

  await submitPageForm(page, { displayName: "Demo-Interessent", email, companyName: "Beispiel Gebäudetechnik KG" });
  await expect(page.getByText(email)).toBeVisible();
  await captureScreen(page, "page-link-sent");

  await page.goto(await waitForMailedLink(server, email));
  await captureScreen(page, "page-verify-email");

  await page.goto(`${server.apiUrl}/auth/reset-password?token=expired`);
  await captureScreen(page, "page-invalid-link");

  await page.goto(`${server.apiUrl}/account/delete`);
  await captureScreen(page, "page-delete-account");
});
