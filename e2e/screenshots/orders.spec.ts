import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

test("orders", async ({ app, page }) => {
  const { t } = app;
  await app.launchApp({ email: "customer@example.com", path: "orders" });
  await expect(app.getText(/LK-\d{4}/)).toBeVisible();
  await captureScreen(page, "orders");

  await app.pressControl(new RegExp(t("orders.status_shipped")));
  await expect(app.getText(t("orders.trackShipment"))).toBeVisible();
  await captureScreen(page, "order-shipped");
});
