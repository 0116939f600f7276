import { captureScreen } from "../support/captureScreen";
import { fillCart } from "../support/fillCart";
import { expect, test } from "../support/fixtures";

test("orders", async ({ app, page }) => {
  const { t } = app;
  await app.launchApp({ email: "customer@example.com", path: "orders" });
  await expect(app.getText(/LK-\d{4}/)).toBeVisible();
  await expect(app.getControl(t("common.loading"), "progressbar")).toHaveCount(0);
  await captureScreen(page, "orders");

  await app.pressControl(new RegExp(t("orders.status_shipped")));
  await expect(app.getText(t("orders.trackShipment"))).toBeVisible();
  await captureScreen(page, "order-shipped");

  await app.pressControl(t("orders.reorder"));
  await expect(app.getControl(t("cart.openCart"))).toBeVisible();
  await captureScreen(page, "order-reorder");
});

test("unpaid order", async ({ app, page, server }) => {
  const { t } = app;
  const user = await server.createUser("customer", { language: app.language });
  const lines = [
    { articleNo: "DL-150-830-WH", quantity: 3 },
    { articleNo: "BL-080-830-AN", quantity: 2 },
  ];
  const order = await server.placeOrder(user, { lines, payment: "online", reference: "Büro 2. OG", note: "Tor 2" });
  await app.launchApp({ email: user.email, path: `orders/${order.id}` });
  await expect(app.getControl(t("orders.resumePayment"))).toBeVisible();
  await captureScreen(page, "order-unpaid");

  await app.getText(t("orders.payment_online")).scrollIntoViewIfNeeded();
  await captureScreen(page, "order-facts");
});

test("pending user", async ({ app, page, server }) => {
  const { t } = app;
  const user = await server.createUser("pending", { language: app.language });
  await app.launchApp({ email: user.email, path: "cart" });
  await fillCart(app, ["DL-150-830-WH 3"]);
  await expect(app.getText(t("cart.blocker_pending"))).toBeVisible();
  await captureScreen(page, "cart-pending");

  await app.openPath("orders");
  await expect(app.getText(t("orders.emptyTitle"))).toBeVisible();
  await captureScreen(page, "orders-empty");
});
