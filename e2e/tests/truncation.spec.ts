import { DOWNLIGHT } from "../../dev/testing/seedValues";
import { expect, test } from "../support/fixtures";

test.use({ viewport: { width: 320, height: 640 } });

test("an order's row shows a long reference in full", async ({ app, server }) => {
  const reference = "Administration building north, phase 2, third floor corridor";
  const user = await server.createUser();
  await server.placeOrder(user, { lines: [{ articleNo: DOWNLIGHT.articleNo, quantity: 1 }], reference });

  await app.launchApp({ email: user.email, path: "orders" });

  expect(await app.getText(reference).evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
});

test("the placeholder of the catalog search fits its field", async ({ app }) => {
  await app.launchApp({ path: "catalog" });

  // Only a value affects scrollWidth. It is set without an input event, which would add the clear button.
  const overflowWidth = await app
    .getControl("Name, article number or EAN", "searchbox")
    .evaluate((input: HTMLInputElement) => {
      input.value = input.placeholder;
      return input.scrollWidth - input.clientWidth;
    });

  expect(overflowWidth).toBe(0);
});
