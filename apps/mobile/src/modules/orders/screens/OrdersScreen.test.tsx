import { screen, waitFor } from "@testing-library/react-native";

import { enterText, pressControl, renderApp } from "../../../../tests/support/renderApp";
import { server } from "../../../../tests/support/server";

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
  const { services } = await renderApp({ path: `orders/${officeOrder.id}` });
  services.browser.handleAuthSession = (url) => server.submitSignInPage(url, user.email);

  await pressControl("Sign in");
  await screen.findByText("Please sign in");
  await pressControl("Sign in");

  expect(await screen.findByText("1 × Downlight Arlo 150")).toBeVisible();
});
