import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { disableAutomaticSync } from "../../../../../../dev/testing/disableAutomaticSync";
import { waitUntil } from "../../../../../../dev/testing/waitUntil";
import {
  createCartLines,
  createDeviceWithCart,
  editServerCart,
  fetchOrders,
  readCartQuantities,
  SAMPLE_CART,
  setNetworkModeAtCheckout,
} from "../../../../tests/support/carts";
import { editLocalCatalog } from "../../../../tests/support/localCatalog";
import { server } from "../../../../tests/support/server";
import { createRuntime } from "../../../createRuntime";
import { getCurrentContext } from "../../../runtime/AppRuntime";
import { readAddresses } from "../../addresses/data/addresses";
import { setCartQuantities } from "../../cart/data/cartEdits";
import { readCheckoutAttempt } from "../../cart/data/checkoutAttempt";
import { readDeliveryDetails, updateDeliveryDetails } from "../../cart/data/deliveryDetails";
import { readPricedCart } from "../../cart/data/pricedCart";
import { createOrderDraft } from "../lib/orderDraft";
import { dismissCheckoutOutcome, submitCheckout } from "./submitCheckout";

let user;
let device;

async function createConfirmation({ context }) {
  const [address] = await readAddresses(context);
  const draft = createOrderDraft(await readPricedCart(context), { language: "en", vatRate: 0.19 });
  return { draft, addressId: address.id, payment: "invoice" };
}

async function syncOutcome({ context }) {
  await context.runSync("checkout");
  return (await readCheckoutAttempt(context)).outcome;
}

async function checkOutCart(targetDevice, fields = {}) {
  await submitCheckout(targetDevice.context, { ...(await createConfirmation(targetDevice)), ...fields });
  return syncOutcome(targetDevice);
}

function getCheckoutError() {
  return device.runtime.store.getState().syncStatuses.checkout?.error;
}

/** Submits the cart with a network fault that leaves the attempt pending, then reconnects. */
async function checkOutCartWithFault(mode) {
  setNetworkModeAtCheckout(device, mode);
  await submitCheckout(device.context, await createConfirmation(device));
  await waitUntil(() => Boolean(getCheckoutError()));
  device.services.network.setMode("online");
}

async function restartApp() {
  device.context.closeContext();
  const runtime = await createRuntime(device.services);
  device = { services: device.services, runtime, context: getCurrentContext(runtime) };
}

beforeEach(async () => {
  ({ user, device } = await createDeviceWithCart());
});

describe("a placed order", () => {
  test("holds the cart's lines, totals and delivery texts", async () => {
    await updateDeliveryDetails(device.context, { reference: "Office 2F", note: "Gate 2" });

    await checkOutCart(device);

    expect(await fetchOrders(user)).toMatchObject([
      {
        status: "received",
        reference: "Office 2F",
        note: "Gate 2",
        gross: "393.89",
        lines: [
          { articleNo: "DL-150-830-WH", quantity: 3, unitNet: "80.00" },
          { articleNo: "PN-625-840-WH", quantity: 2, unitNet: "45.50" },
        ],
      },
    ]);
  });

  test("empties the cart and the delivery texts", async () => {
    await updateDeliveryDetails(device.context, { reference: "Office 2F", note: "Gate 2" });

    await checkOutCart(device);

    expect(await readCartQuantities(device)).toEqual({});
    expect(await readDeliveryDetails(device.context.database, user.id)).toMatchObject({ reference: "", note: "" });
  });

  test("includes a cart edit that was still queued", async () => {
    device.services.network.setMode("offline");
    await setCartQuantities(device.context, await createCartLines(device, { "PN-625-840-WH": 0 }));
    await expect(device.context.runSync("cart")).rejects.toThrow();
    device.services.network.setMode("online");

    await checkOutCart(device);

    expect(await fetchOrders(user)).toMatchObject([{ gross: "285.60" }]);
  });
});

describe("exactly one order is placed", () => {
  test("after a double tap", async () => {
    const confirmation = await createConfirmation(device);

    await Promise.all([submitCheckout(device.context, confirmation), submitCheckout(device.context, confirmation)]);

    expect((await syncOutcome(device)).status).toBe("placed");
    expect(await fetchOrders(user)).toHaveLength(1);
  });

  test("after a timeout", async () => {
    await submitCheckout(disableAutomaticSync(device.context), await createConfirmation(device));
    device.services.network.setMode("hanging");
    jest.useFakeTimers();
    device.context.requestSync("checkout");
    await jest.runAllTimersAsync();
    jest.useRealTimers();
    device.services.network.setMode("online");

    expect(getCheckoutError().code).toBe("timeout");
    expect((await syncOutcome(device)).status).toBe("placed");
    expect(await fetchOrders(user)).toHaveLength(1);
  });

  test.each(["losingResponses", "offline", "captivePortal"])("after the network fault %s", async (mode) => {
    await checkOutCartWithFault(mode);

    expect((await syncOutcome(device)).status).toBe("placed");
    expect(await fetchOrders(user)).toHaveLength(1);
  });

  test("after a 5xx response to a request that the server has processed", async () => {
    const { network } = device.services;
    const forwardRequest = network.fetch;
    const errorResponses = [Response.json({ error: { code: "service_unavailable", message: "" } }, { status: 503 })];
    network.fetch = async (url, init) => {
      const response = await forwardRequest(url, init);
      return url.endsWith("/checkout") ? (errorResponses.pop() ?? response) : response;
    };
    await restartApp();
    await submitCheckout(device.context, await createConfirmation(device));
    await waitUntil(() => getCheckoutError()?.status === 503);

    const outcome = await syncOutcome(device);

    expect((await fetchOrders(user)).map((order) => order.id)).toEqual([outcome.orderId]);
  });

  test("when the app is killed before it receives the response", async () => {
    await checkOutCartWithFault("losingResponses");

    await restartApp();

    const outcome = await syncOutcome(device);
    expect((await fetchOrders(user)).map((order) => order.id)).toEqual([outcome.orderId]);
  });

  test("when another checkout is submitted while the first is pending", async () => {
    await checkOutCartWithFault("offline");

    await checkOutCart(device, { payment: "online" });

    expect(await fetchOrders(user)).toMatchObject([{ payment: "invoice" }]);
  });

  test("when two devices check out the same cart", async () => {
    const otherDevice = await createTestDevice(server, { user });
    const confirmation = await createConfirmation(device);

    const outcomes = await Promise.all([checkOutCart(device, confirmation), checkOutCart(otherDevice, confirmation)]);

    expect(outcomes.map((outcome) => outcome.status).sort()).toEqual(["placed", "refused"]);
    expect(await fetchOrders(user)).toHaveLength(1);
  });
});

describe("a pending attempt", () => {
  test("cannot be dismissed", async () => {
    await checkOutCartWithFault("offline");
    const { request } = await readCheckoutAttempt(device.context);

    await dismissCheckoutOutcome(device.context, request.idempotencyKey);

    expect((await readCheckoutAttempt(device.context)).outcome).toEqual({ status: "pending" });
  });

  test("does not remove a line that was added after it", async () => {
    await checkOutCartWithFault("losingResponses");
    await setCartQuantities(device.context, await createCartLines(device, { "T8 13.5/840": 10 }));

    await syncOutcome(device);

    expect(await readCartQuantities(device)).toEqual({ "T8 13.5/840": 10 });
  });
});

describe("a refusal", () => {
  test("of an outdated total has the server's total and leaves the cart", async () => {
    await editLocalCatalog(device, "UPDATE customer_prices SET net_price_cents = 7000 WHERE article_no LIKE 'DL-%'");

    const { refusal } = await checkOutCart(device);

    expect(refusal).toMatchObject({ code: "total_changed", details: { gross: "393.89" } });
    expect(await readCartQuantities(await createTestDevice(server, { user }))).toEqual(SAMPLE_CART);
  });

  test("occurs when another device has changed the confirmed cart", async () => {
    await editServerCart(user, await createCartLines(device, { "PN-625-840-WH": 20 }));

    const { refusal } = await checkOutCart(device);

    expect(refusal.code).toBe("cart_changed");
    expect(await fetchOrders(user)).toEqual([]);
  });

  test("names an article that the device does not know to be discontinued", async () => {
    await editLocalCatalog(device, "UPDATE variants SET is_active = 1");
    await setCartQuantities(device.context, await createCartLines(device, { "DL-140-830-WH": 1 }));

    const { refusal } = await checkOutCart(device);

    expect(refusal).toEqual({ code: "article_unavailable", details: { articleNos: ["DL-140-830-WH"] } });
  });
});

test("a checkout without a connection is not stored for later", async () => {
  device.services.network.setMode("offline");

  await expect(submitCheckout(device.context, await createConfirmation(device))).rejects.toThrow();

  expect(await readCheckoutAttempt(device.context)).toBeNull();
});
