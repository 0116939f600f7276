import { fillCart } from "../support/fillCart";
import { expect, test } from "../support/fixtures";

test("a toast moves above the footer of the screen that is opened", async ({ app }) => {
  async function measureGapToTotal() {
    const toast = await app.getControl("Dismiss message").boundingBox();
    const total = await app.getText("Total incl. VAT").boundingBox();
    return Math.round(total.y - (toast.y + toast.height));
  }
  await app.launchApp({ path: "cart" });
  await fillCart(app, ["DL-150-830-WH 1"]);
  await app.pressControl(/^Downlight Arlo 150/);
  await app.pressControl("Add to cart");

  await app.pressControl(/back$/, "link");

  // The margin of the toast, its border and inset, and the top padding of the footer.
  await expect.poll(measureGapToTotal).toBe(23);
});
