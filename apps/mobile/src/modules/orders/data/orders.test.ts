import { completePayment } from "../../../../../../dev/testing/completePayment";
import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { readCartQuantities } from "../../../../tests/support/carts";
import { server } from "../../../../tests/support/server";
import { readDeliveryDetails, updateDeliveryDetails } from "../../cart/data/deliveryDetails";
import { readOrder, readOrders, storeOrders } from "./orders";
import { fetchPaymentResult } from "./payment";

describe("the local history", () => {
  let context;

  function createOrder(index, fields = {}) {
    return {
      id: `order-${index}`,
      number: `LK-2027-${String(index).padStart(5, "0")}`,
      companyId: "company",
      status: "received",
      reference: "",
      lines: [{ articleNo: "PN-625-840-WH", name: "LED-Panel Plano 625" }],
      changeNumber: 1,
      createdAt: new Date(Date.UTC(2027, 0, index)).toISOString(),
      ...fields,
    };
  }

  const saveOrders = (orders) =>
    context.writeData([], (transaction) => storeOrders(transaction, context.ownerId, orders));
  const findOrderIds = async (filter) => (await readOrders(context, { limit: 50, ...filter })).map((order) => order.id);

  beforeEach(async () => {
    ({ context } = await createTestDevice(server, { isSynced: false }));
    await saveOrders([
      createOrder(415, { reference: "Büro 2. OG", status: "shipped" }),
      createOrder(417, { reference: "Halle Süd" }),
      createOrder(416, { reference: "Halle Nord", lines: [{ articleNo: "DL-150-830-WH", name: "Downlight Arlo" }] }),
    ]);
  });

  test("lists the newest orders up to the limit", async () => {
    expect(await findOrderIds({ limit: 2 })).toEqual(["order-417", "order-416"]);
  });

  test("filters by status before it applies the limit", async () => {
    expect(await findOrderIds({ status: "shipped", limit: 1 })).toEqual(["order-415"]);
  });

  test.each([
    ["LK-2027-00415", ["order-415"]],
    ["415", ["order-415"]],
    ["17", ["order-417"]],
    ["BÜRO", ["order-415"]],
    ["buero", ["order-415"]],
    ["DL-150-830-WH", ["order-416"]],
    ["dl150", ["order-416"]],
    ["halle plano", ["order-417"]],
    ["%", []],
  ])("finds %p", async (searchText, expectedIds) => {
    expect(await findOrderIds({ searchText })).toEqual(expectedIds);
  });

  test("combines the search with the status", async () => {
    expect(await findOrderIds({ searchText: "plano", status: "received" })).toEqual(["order-417"]);
  });

  test("ignores an older copy of an order", async () => {
    await saveOrders([createOrder(415, { status: "delivered", changeNumber: 3 })]);
    await saveOrders([createOrder(415, { status: "confirmed", changeNumber: 2 })]);

    expect((await readOrder(context, "order-415")).status).toBe("delivered");
  });
});

describe("the sync", () => {
  test("stores the orders of colleagues", async () => {
    const user = await server.createUser();
    const colleague = await server.createUser("customer", { companyId: user.companyId });
    await server.placeOrder(colleague, { reference: "Office" });

    const { context } = await createTestDevice(server, { user });

    expect(await readOrders(context, { limit: 50 })).toMatchObject([{ reference: "Office" }]);
  });
});

describe("payment polling", () => {
  let user;
  let order;
  let device;

  const readReference = async () => (await readDeliveryDetails(device.context.database, user.id)).reference;

  beforeEach(async () => {
    user = await server.createUser();
    order = await server.placeOrder(user, { payment: "online", reference: "Office" });
    device = await createTestDevice(server, { user });
  });

  test.each([
    ["success", "received"],
    ["failure", "cancelled"],
    ["abandon", "pending_payment"],
  ])("stores the result %s as %s", async (result, expectedStatus) => {
    await completePayment(order.paymentUrl, result);

    await fetchPaymentResult(device.context, order.id);

    expect((await readOrder(device.context, order.id)).status).toBe(expectedStatus);
  });

  test("on two devices restores the cart once", async () => {
    const otherDevice = await createTestDevice(server, { user });
    await completePayment(order.paymentUrl, "failure");

    for (const { context } of [otherDevice, device]) {
      await fetchPaymentResult(context, order.id);
      await context.runSync("cart");
    }

    expect(await readCartQuantities(device)).toEqual({ "DL-150-830-WH": 1 });
  });

  test("restores the reference of a failed order once", async () => {
    await completePayment(order.paymentUrl, "failure");

    await fetchPaymentResult(device.context, order.id);
    expect(await readReference()).toBe("Office");

    await updateDeliveryDetails(device.context, { reference: "" });
    await device.context.runSync("orders");
    expect(await readReference()).toBe("");
  });
});
