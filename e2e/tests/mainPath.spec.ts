import { DOWNLIGHT } from "../../dev/testing/seedValues";
import { test } from "../support/cameraFixtures";
import { expect } from "../support/fixtures";

test("a guest scans a label, signs in, orders and opens the order from its notification", async ({
  app,
  camera,
  context,
  server,
}) => {
  const { email, api } = await server.createUser();

  await test.step("scan an EAN-13", async () => {
    await app.launchApp();
    camera.showLabel({ symbology: "ean13", text: DOWNLIGHT.ean });
    await app.openTab("scan");

    await expect(app.getControl("Downlight Arlo 150", "heading")).toBeVisible();
    await expect(app.getText("€100.00")).toBeVisible();
  });

  await test.step("sign in at checkout and order on invoice", async () => {
    await app.pressControl("Add to cart");
    await app.pressControl(/back$/, "link");
    await app.openTab("cart");
    await app.pressControl("Checkout");
    await app.signIn(email);
    await expect(app.getText("€95.20")).toBeVisible();
    await app.pressControl("Checkout");
    await app.pressControl(/^Invoice/, "radio");
    await app.pressControl("Place order");

    await expect(app.getText("Thank you for your order")).toBeVisible();
  });

  await test.step("confirm the order on /dev and open its notification", async () => {
    const [order] = (await api.GET("/orders")).data.items;
    const devPage = await context.newPage();
    await devPage.goto(`${server.apiUrl}/dev`);
    await devPage.getByRole("row", { name: order.number }).getByRole("button", { name: "confirmed" }).click();
    await app.pressControl(/Order confirmed/);

    await expect(app.getControl("Reorder")).toBeVisible();
    await expect(app.getText(order.number)).toBeVisible();
  });
});
