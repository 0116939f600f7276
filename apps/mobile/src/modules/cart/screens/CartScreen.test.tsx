import { randomUUID } from "node:crypto";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  createCartLines,
  createDeviceWithCart,
  editServerCart,
  fetchOrders,
  SAMPLE_CART,
  setNetworkModeAtCheckout,
} from "../../../../tests/support/carts";
import { editLocalCatalog } from "../../../../tests/support/localCatalog";
import { enterText, pressControl, renderApp } from "../../../../tests/support/renderApp";
import { server } from "../../../../tests/support/server";
import { addToCart } from "../data/cartEdits";

const CONFIRMATION_TITLE = "Thank you for your order";

async function renderCart(quantities = SAMPLE_CART, account = "customer") {
  const { user, device } = await createDeviceWithCart(quantities, account);
  await renderApp({ device, path: "cart" });
  return { user, device };
}

describe("cart", () => {
  test("offline, a quantity can be changed and checkout says why it is disabled", async () => {
    const { device } = await renderCart({ "DL-150-830-WH": 3 });
    device.services.network.setMode("offline");

    await enterText("Quantity", "10");

    await waitFor(() => expect(screen.getByText("Total incl. VAT").parent).toHaveTextContent(/€952\.00$/));
    expect(screen.getByText("You need a connection to order. Your cart is saved.")).toBeVisible();
    expect(screen.getByRole("button", { name: "Checkout" })).toBeDisabled();
  });

  test("removing a line can be undone", async () => {
    await renderCart();

    await pressControl("Remove DL-150-830-WH");
    await screen.findByRole("tab", { name: "Cart, 1 item" });
    await pressControl("Undo");

    expect(await screen.findByText("€331.00")).toBeVisible();
  });

  test("emptying the cart needs confirmation", async () => {
    await renderCart();

    await pressControl("Empty the cart");
    await pressControl("Remove all items");

    expect(await screen.findByText("Your cart is empty")).toBeVisible();
  });

  test("a line changes its variant", async () => {
    await renderCart({ "DL-150-830-WH": 3 });

    await pressControl("Change variant");
    await pressControl(/^4,?000/, "radio");
    await screen.findByText("DL-150-840-WH");
    await pressControl("Use this variant");

    expect(await screen.findByRole("button", { name: "Remove DL-150-840-WH" })).toBeVisible();
    expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("3");
  });

  test("a product with one variant offers no variant change", async () => {
    const { device } = await createDeviceWithCart({ "DL-150-830-WH": 3 });
    await editLocalCatalog(device, "DELETE FROM variants WHERE article_no != 'DL-150-830-WH'");

    await renderApp({ device, path: "cart" });

    await screen.findByText("DL-150-830-WH");
    expect(screen.queryByText("Change variant")).toBeNull();
  });

  test("a line that the server has skipped is reported until the user acknowledges it", async () => {
    const { device } = await createDeviceWithCart();
    await addToCart(device.context, [{ variantId: randomUUID(), quantity: 1 }]);
    await device.context.runSync("cart");
    await renderApp({ device, path: "cart" });
    expect(await screen.findByText(/^1 item was not saved/)).toBeVisible();

    await pressControl("Got it");

    await waitFor(() => expect(screen.queryByText(/^1 item was not saved/)).toBeNull());
  });

  test("a discontinued line blocks checkout until it is removed", async () => {
    const { user, device } = await renderCart();
    await editServerCart(user, await createCartLines(device, { "DL-140-830-WH": 1 }));
    await screen.findByText("Discontinued");
    expect(screen.queryByRole("button", { name: "Checkout" })).toBeNull();

    await pressControl("Remove discontinued items");

    expect(await screen.findByRole("button", { name: "Checkout" })).toBeEnabled();
  });

  test("a pending user is told why checkout is disabled", async () => {
    await renderCart(SAMPLE_CART, "pending");

    expect(await screen.findByText(/^We are still reviewing your account/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Checkout" })).toBeDisabled();
  });
});

describe("quick order", () => {
  async function reviewList(text) {
    await pressControl("Quick order");
    await enterText("Article number or EAN and quantity", text);
    await pressControl("Check list");
  }

  test("adds the matches and keeps the other rows", async () => {
    await renderApp({ path: "cart" });

    await reviewList("DL-150-830-WH\t3\n2000046250016;2\nXY-1 5");
    expect(await screen.findByText("This article number or EAN is not in the catalog.")).toBeVisible();
    await pressControl("Add 2 items");

    expect(await screen.findByText("2 items added to cart")).toBeVisible();
    expect(await screen.findByDisplayValue("XY-1 5")).toBeVisible();
  });

  test("says when 9,999 caps a merged quantity", async () => {
    await renderCart({ "DL-150-830-WH": 9000 });

    await reviewList("DL-150-830-WH 1000");
    await pressControl("Add 1 item");

    expect(await screen.findByText("The quantity in the cart was limited to 9,999.")).toBeVisible();
  });
});

describe("checkout", () => {
  test("a double tap places one order, which is confirmed on screen and by mail", async () => {
    const { user } = await renderCart();
    await pressControl("Checkout");
    const orderButton = await screen.findByRole("button", { name: "Place order", disabled: false });

    await fireEvent.press(orderButton);
    await fireEvent.press(orderButton);

    expect(await screen.findByText(CONFIRMATION_TITLE)).toBeVisible();
    const [order, ...otherOrders] = await fetchOrders(user);
    expect(otherOrders).toEqual([]);
    await waitFor(async () => {
      const mails = await server.requestJson(`/dev/fakes/mail/messages?recipient=${user.email}`);
      expect(mails).toMatchObject([{ subject: expect.stringContaining(order.number) }]);
    });
  });

  test("an order ships to a site address that was added in the picker", async () => {
    const { user } = await renderCart();
    await pressControl(/^Lager/);
    await pressControl("Add a site address");
    await enterText("Label", "School gym");
    await enterText("Street and number", "Schulweg 4");
    await enterText("Postcode", "50667");
    await enterText("City", "Köln");
    await pressControl("Save");
    await screen.findByRole("button", { name: /^School gym/ });

    await pressControl("Checkout");
    await pressControl("Place order");

    await screen.findByText(CONFIRMATION_TITLE);
    expect(await fetchOrders(user)).toMatchObject([{ address: { label: "School gym", street: "Schulweg 4" } }]);
  });

  test("a changed total shows the changed line and needs confirmation", async () => {
    const { user, device } = await createDeviceWithCart();
    await editLocalCatalog(device, "UPDATE customer_prices SET net_price_cents = 7000 WHERE article_no LIKE 'DL-%'");
    await renderApp({ device, path: "cart" });
    await pressControl("Checkout");

    await pressControl("Place order");
    expect(await screen.findByText("3 × €70.00")).toBeVisible();
    expect(screen.getByText("3 × €80.00")).toBeVisible();
    expect(await fetchOrders(user)).toEqual([]);

    await pressControl("Continue with €393.89");
    await pressControl("Place order");
    await screen.findByText(CONFIRMATION_TITLE);
    expect(await fetchOrders(user)).toMatchObject([{ gross: "393.89" }]);
  });

  test("a backorder shows a warning and its arrival date, and can be ordered", async () => {
    await renderCart({ "BL-080-830-AN": 2 });

    await pressControl("Checkout");

    expect(await screen.findByText("1 item is not fully in stock and will follow as a backorder.")).toBeVisible();
    expect(screen.getByText(/^2 on backorder, due .*\d/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Place order" })).toBeEnabled();
  });

  test("a company without invoice on account can only pay now", async () => {
    await renderCart(SAMPLE_CART, "other_company_customer");

    await pressControl("Checkout");

    expect(await screen.findByRole("radio", { name: /not approved for invoice on account/ })).toBeDisabled();
    expect(screen.getByRole("radio", { name: /^Pay now/ })).toBeChecked();
  });

  test("an unreachable payment service disables pay now and says why", async () => {
    const { device } = await createDeviceWithCart(SAMPLE_CART, "other_company_customer");
    const { network } = device.services;
    const forwardRequest = network.fetch;
    network.fetch = async (url, init) =>
      url.endsWith("/payment-availability")
        ? Response.json({ available: false, reason: "unreachable" })
        : forwardRequest(url, init);
    await renderApp({ device, path: "cart" });

    await pressControl("Checkout");

    expect(await screen.findByRole("radio", { name: /payment service cannot be reached/ })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Place order" })).toBeDisabled();
  });

  test("a lost response is explained, and the order is confirmed after a restart", async () => {
    const { user, device } = await renderCart();
    setNetworkModeAtCheckout(device, "losingResponses");
    await pressControl("Checkout");
    await pressControl("Place order");
    expect(await screen.findByText("No confirmation yet")).toBeVisible();

    await screen.unmount();
    device.services.network.setMode("online");
    await renderApp({ device });

    await screen.findByText(/^Your order LK-\S+ was placed$/);
    await pressControl("View");
    expect(await screen.findByText(CONFIRMATION_TITLE)).toBeVisible();
    expect(await fetchOrders(user)).toHaveLength(1);
  });

  test("a second order can follow the first", async () => {
    const { user } = await renderCart();
    await pressControl("Checkout");
    await pressControl("Place order");
    await pressControl("View order");
    await pressControl("Reorder");
    await pressControl("Open cart");

    await pressControl("Checkout");
    await pressControl("Place order");

    await screen.findByText(CONFIRMATION_TITLE);
    expect(await fetchOrders(user)).toHaveLength(2);
  });
});
