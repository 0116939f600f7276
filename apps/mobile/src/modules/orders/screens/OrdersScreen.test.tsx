import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { completePayment } from "../../../../../../dev/testing/completePayment";
import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { editLocalCatalog } from "../../../../tests/support/localCatalog";
import { enterText, pressControl, renderApp } from "../../../../tests/support/renderApp";
import { server } from "../../../../tests/support/server";
import { answerSignInPage } from "../../../../tests/support/sessions";
import { storeOrders } from "../data/orders";

let user;
let officeOrder;

beforeEach(async () => {
  user = await server.createUser();
  officeOrder = await server.placeOrder(user, { reference: "Office" });
  await server.placeOrder(user, { reference: "Warehouse", lines: [{ articleNo: "PN-625-840-WH", quantity: 2 }] });
});

test("an order opens with its lines and totals", async () => {
  await renderApp({ user, path: "orders" });

  await pressControl(/Warehouse/);

  expect(await screen.findByText("2 × LED panel Plano 625")).toBeVisible();
  expect(screen.getByText("€108.29")).toBeVisible();
});

test("the search finds an order by article number", async () => {
  await renderApp({ user, path: "orders" });
  await screen.findByText("Office");

  await enterText("Number, reference or article", "pn-625");

  await waitFor(() => expect(screen.queryByText("Office")).toBeNull());
  expect(screen.getByText("Warehouse")).toBeVisible();
});

test("a search without a match can be reset", async () => {
  await renderApp({ user, path: "orders" });
  await enterText("Number, reference or article", "garage");

  await pressControl("Show all orders");

  expect(await screen.findByText("Office")).toBeVisible();
});

test("the status filter follows a status change on the server", async () => {
  await renderApp({ user, path: "orders" });
  await pressControl("Confirmed", "radio");
  await screen.findByText("No matching order");

  await server.setOrderStatus(officeOrder.id, "confirmed");

  expect(await screen.findByText("Office")).toBeVisible();
});

test("a tablet shows the newest order beside the list", async () => {
  await renderApp({ user, path: "orders", width: 1024 });

  expect(await screen.findByText("2 × LED panel Plano 625")).toBeVisible();
  expect(screen.getByText("Office")).toBeVisible();
});

test("a guest who follows an order link sees the order after signing in", async () => {
  answerSignInPage(await renderApp({ path: `orders/${officeOrder.id}` }), user);

  await pressControl("Sign in");
  await screen.findByText("Please sign in");
  await pressControl("Sign in");

  expect(await screen.findByText("1 × Downlight Arlo 150")).toBeVisible();
});

test("offline, a shipped order shows its timeline, tracking and address", async () => {
  await server.setOrderStatus(officeOrder.id, "confirmed", "shipped");
  const device = await createTestDevice(server, { user });
  device.services.network.setMode("offline");
  await renderApp({ device, path: "orders" });

  await pressControl(/Office/);

  expect(await screen.findByText("Muster Logistik · ML00340434161")).toBeVisible();
  expect(screen.getByText("Confirmed")).toBeVisible();
  expect(screen.getByText(/^Lager/)).toBeVisible();
});

test("without a WebSocket, polling shows the result of a payment", async () => {
  const order = await server.placeOrder(user, { payment: "online" });
  const device = await createTestDevice(server, { user });
  const { network } = device.services;
  network.WebSocket = class extends network.WebSocket {
    constructor(url) {
      super(url);
      queueMicrotask(() => this.close());
    }
  };
  await renderApp({ device, path: `orders/${order.id}` });
  await screen.findByRole("button", { name: "Continue payment" });

  await completePayment(order.paymentUrl, "success");

  expect(await screen.findByRole("button", { name: "Reorder" })).toBeVisible();
});

test("the end of the list loads the next page", async () => {
  const device = await createTestDevice(server, { user });
  const olderOrders = Array.from({ length: 60 }, (_, index) => ({
    ...officeOrder,
    id: `older-${index}`,
    reference: `Job ${index}`,
    createdAt: new Date(Date.UTC(2020, 0, index + 1)).toISOString(),
  }));
  await device.context.writeData([], (transaction) => storeOrders(transaction, user.id, olderOrders));
  await renderApp({ device, path: "orders" });

  for (let offset = 0; offset < 10_000 && !screen.queryByText("Job 0"); offset += 500) {
    await screen.findAllByText(/^Job \d+$/);
    await fireEvent.scroll(screen.getByTestId("orderList"), { nativeEvent: { contentOffset: { x: 0, y: offset } } });
  }

  expect(await screen.findByText("Job 0")).toBeVisible();
});

test("reorder uses the current prices and lists what it left out", async () => {
  const lines = [
    { articleNo: "DL-150-830-WH", quantity: 3 },
    { articleNo: "PN-625-840-WH", quantity: 2 },
  ];
  const order = await server.placeOrder(user, { lines });
  const device = await createTestDevice(server, { user });
  await editLocalCatalog(device, "UPDATE customer_prices SET net_price_cents = 8500");
  await editLocalCatalog(device, "UPDATE variants SET is_active = 0 WHERE article_no = 'PN-625-840-WH'");
  await renderApp({ device, path: `orders/${order.id}` });

  await pressControl("Reorder");
  expect(await screen.findByText("Left out because discontinued")).toBeVisible();
  expect(screen.getByText("2 × LED panel Plano 625 (PN-625-840-WH)")).toBeVisible();

  await pressControl("Open cart");
  expect(await screen.findByText("€85.00 each")).toBeVisible();
});
