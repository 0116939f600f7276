import { randomUUID } from "node:crypto";

import { readBody } from "@luxkontor/api-client";

import { captureScreen } from "../support/captureScreen";
import { fillCart } from "../support/fillCart";
import { expect, test } from "../support/fixtures";

let user;

test.beforeEach(async ({ app, server }) => {
  user = await server.createUser("customer", { language: app.language });
  await app.launchApp({ email: user.email, path: "cart" });
});

async function setQuantityOnAnotherDevice(articleNo: string, quantity: number) {
  const { products } = await readBody(user.api.GET("/catalog"));
  const variant = products.flatMap((product) => product.variants).find((variant) => variant.articleNo === articleNo);
  await user.api.PATCH("/cart", { body: { changeId: randomUUID(), lines: [{ variantId: variant.id, quantity }] } });
}

test("cart and checkout", async ({ app, page }) => {
  const { t } = app;
  await expect(app.getText(t("cart.emptyTitle"))).toBeVisible();
  await captureScreen(page, "cart-empty");

  await fillCart(app, ["DL-150-830-WH 3", "PN-625-840-WH 12", "BL-080-830-AN 2"]);
  await expect(app.getText(t("products.inStock"))).toBeVisible();
  await captureScreen(page, "cart");

  await app.pressControl(t("cart.changeVariant"));
  await expect(app.getControl(t("products.applyVariant"))).toBeVisible();
  await captureScreen(page, "cart-variant");
  await app.pressControl(t("common.close"));

  await page.getByLabel(t("cart.reference")).fill("Büro 2. OG");
  await page.getByLabel(t("cart.note")).fill("Tor 2, 7:00–15:00");
  await captureScreen(page, "cart-delivery");

  await app.pressControl(/^Lager/);
  await captureScreen(page, "cart-address");
  await app.pressControl(/^Baustelle Halle 3/, "radio");

  await app.pressControl(t("cart.checkout"));
  await expect(app.getControl(t("checkout.placeOrder"))).toBeVisible();
  await captureScreen(page, "checkout");

  await setQuantityOnAnotherDevice("PN-625-840-WH", 16);
  await expect(app.getText(t("checkout.changesTitle"))).toBeVisible();
  await captureScreen(page, "checkout-changes");

  await app.pressControl(new RegExp(t("checkout.acceptChanges", { gross: "" })));
  await page.route("**/checkout", (route) => route.abort());
  await app.pressControl(t("checkout.placeOrder"));
  await expect(app.getText(t("checkout.unresolvedTitle"))).toBeVisible();
  await captureScreen(page, "checkout-unresolved");

  await page.unroute("**/checkout");
  await expect(app.getText(t("checkout.placedTitle"))).toBeVisible();
  await captureScreen(page, "checkout-confirmation");
});

test("offline cart and payment", async ({ app, context, page, server }) => {
  const { t } = app;
  await fillCart(app, ["DL-150-830-WH 3", "PN-625-840-WH 2"]);
  await context.setOffline(true);
  await expect(app.getText(t("cart.blocker_offline"))).toBeVisible();
  await captureScreen(page, "cart-offline");

  await context.setOffline(false);
  await app.pressControl(t("cart.checkout"));
  await app.pressControl(new RegExp(`^${t("checkout.method_online")}`), "radio");
  await (await app.openPopup(t("checkout.placeOrder"))).close();
  await expect(app.getControl(t("orders.resumePayment"))).toBeEnabled();
  await captureScreen(page, "checkout-payment-pending");

  const { items: orders } = await readBody(user.api.GET("/orders"));
  await server.requestJson(`/dev/orders/${orders[0].id}/expire`, {});
  await expect(app.getText(t("checkout.paymentFailedTitle"))).toBeVisible();
  await captureScreen(page, "checkout-payment-failed");
});

test("quick order", async ({ app, page }) => {
  const { t } = app;
  const rows = ["Artikel;Menge", "PN-625-840-WH;24", "T8 13.5/840;50", "12000001500016;2", "4,00621E+12;5", "XY-1;2"];
  await app.pressControl(t("cart.quickOrder"));
  await page.getByLabel(t("cart.quickOrderLabel")).fill(rows.join("\n"));
  await captureScreen(page, "quick-order");

  await app.pressControl(t("cart.checkList"));
  await expect(app.getText(t("cart.matchCount", { count: 3 }))).toBeVisible();
  await captureScreen(page, "quick-order-review");
});

test("cart with a discontinued line", async ({ app, page }) => {
  await setQuantityOnAnotherDevice("DL-140-830-WH", 4);
  await setQuantityOnAnotherDevice("PN-625-840-WH", 9999);
  await expect(app.getControl(app.t("cart.removeDiscontinued"))).toBeVisible();
  await captureScreen(page, "cart-discontinued");
});
