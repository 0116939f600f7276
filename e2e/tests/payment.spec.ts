import { fillCart } from "../support/fillCart";
import { expect, test } from "../support/fixtures";

test.beforeEach(async ({ app, server }) => {
  const { email } = await server.createUser();
  await app.launchApp({ email, path: "cart" });
  await fillCart(app, ["DL-150-830-WH 3", "PN-625-840-WH 2"]);
  await app.pressControl("Checkout");
  await app.pressControl(/^Pay now/, "radio");
});

async function submitTestPage(popup, buttonName: string) {
  await popup.getByRole("button", { name: "Continue to payment" }).click();
  await expect(popup.getByText("€393.89")).toBeVisible();
  await popup.getByRole("button", { name: buttonName, exact: true }).click();
  await popup.waitForURL(/\/return/);
  await popup.close();
}

test("a completed payment confirms the order", async ({ app }) => {
  await submitTestPage(await app.openPopup("Place order"), "Pay");

  await expect(app.getText("Thank you for your order")).toBeVisible();
});

test("a failed payment cancels the order and restores the cart", async ({ app }) => {
  await submitTestPage(await app.openPopup("Place order"), "Fail");

  await expect(app.getText("Payment not completed")).toBeVisible();
  await app.pressControl("Back to cart");
  await expect(app.getControl("Cart, 2 items", "tab")).toBeVisible();
  await expect(app.getText("€393.89")).toBeVisible();
});

test("an abandoned payment can be resumed from the order", async ({ app }) => {
  await submitTestPage(await app.openPopup("Place order"), "Abandon");
  await app.pressControl("View order");
  await expect(app.getText("Payment pending")).toBeVisible();

  await submitTestPage(await app.openPopup("Continue payment"), "Pay");

  await expect(app.getControl("Reorder")).toBeVisible();
  await expect(app.getText("Ordered")).toBeVisible();
  await expect(app.getText(/Cancelled|Payment pending/)).toBeHidden();
});
