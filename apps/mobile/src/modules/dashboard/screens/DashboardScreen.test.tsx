import { screen, waitFor } from "@testing-library/react-native";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { createOrderingDevice } from "../../../../tests/support/notifications";
import { enterText, pressControl, renderApp } from "../../../../tests/support/renderApp";
import { server } from "../../../../tests/support/server";
import { answerSignInPage } from "../../../../tests/support/sessions";
import { createProject } from "../../projects/data/projectEdits";

const findTexts = async (pattern) => (await screen.findAllByText(pattern)).map((element) => element.props.children);

test("a guest signs in from the dashboard", async () => {
  const user = await server.createUser();
  answerSignInPage(await renderApp(), user);
  expect(await screen.findByText("Guest")).toBeVisible();

  await pressControl("Sign in or register");

  expect(await screen.findByText("Approved")).toBeVisible();
  expect(screen.getByText(user.displayName)).toBeVisible();
});

test("a pending user sees the approval without a refresh", async () => {
  const user = await server.createUser("pending");
  await renderApp({ user });
  expect(await screen.findByText("We are reviewing your account")).toBeVisible();

  await server.requestJson(`/dev/users/${user.id}/approve`, {});

  expect(await screen.findByText("Approved")).toBeVisible();
});

test("a new customer is offered the first order and the first project", async () => {
  await renderApp({ user: await server.createUser() });

  expect(await screen.findByText("Ready for your first order")).toBeVisible();
  expect(await screen.findByText("Plan room by room")).toBeVisible();
});

test("orders and projects that could not be synced are not shown as empty", async () => {
  const device = await createTestDevice(server, { user: await server.createUser(), isSynced: false });
  device.services.network.setMode("offline");

  await renderApp({ device });

  expect(await screen.findAllByRole("button", { name: "Try again" })).not.toEqual([]);
  expect(screen.queryByText("Ready for your first order")).toBeNull();
  expect(screen.queryByText("Start your first project")).toBeNull();
});

test("the first project is created and opened from the dashboard", async () => {
  await renderApp();
  await pressControl("Start your first project");
  await enterText("Project name", "Office 2F");

  await pressControl("Save");

  expect(await screen.findByText("History")).toBeVisible();
});

test("the last three orders and projects and the catalog sync time are shown offline", async () => {
  const user = await server.createUser();
  for (const reference of ["Site 1", "Site 2", "Site 3", "Site 4"]) await server.placeOrder(user, { reference });
  const device = await createTestDevice(server, { user });
  for (const name of ["Floor 1", "Floor 2", "Floor 3", "Floor 4"]) {
    await createProject(device.context, { name });
    await device.context.runSync("projects");
  }
  device.services.network.setMode("offline");

  await renderApp({ device });

  expect(await findTexts(/^Site \d$/)).toEqual(["Site 4", "Site 3", "Site 2"]);
  expect(await findTexts(/^Floor \d$/)).toEqual(["Floor 4", "Floor 3", "Floor 2"]);
  expect(await screen.findByText(/^Catalog updated/)).toBeVisible();
  expect(screen.getByText("Offline")).toBeVisible();
});

test("a project tile opens its project", async () => {
  const device = await createTestDevice(server);
  await createProject(device.context, { name: "Office 2F" });
  await renderApp({ device });

  await pressControl(/Office 2F/);

  expect(await screen.findByText("History")).toBeVisible();
});

test("an order tile and the bell follow a status change", async () => {
  const { order, device } = await createOrderingDevice();
  await renderApp({ device });
  await screen.findByText("Received");

  await server.setOrderStatus(order.id, "confirmed");

  expect(await screen.findByRole("button", { name: "Notifications, 2 unread" })).toBeVisible();
  expect(await screen.findByRole("button", { name: /^Office\s*Confirmed/ })).toBeVisible();
});

test("an order tile opens its order", async () => {
  await renderApp({ device: (await createOrderingDevice()).device });

  await pressControl(/^Office\s*Received/);

  expect(await screen.findByText("1 × Downlight Arlo 150")).toBeVisible();
});

test("a product tile opens its product", async () => {
  await renderApp();

  await pressControl(/^High bay Tero/);

  expect(await screen.findByRole("button", { name: /^Add to cart/ })).toBeVisible();
});

test("a tablet also lists the latest notifications", async () => {
  await renderApp({ device: (await createOrderingDevice()).device, width: 1180 });

  await pressControl(/Order received/);

  expect(await screen.findByText("1 × Downlight Arlo 150")).toBeVisible();
});

test.each([
  ["Allow", 1],
  ["No, thanks", 0],
])("the offer of notifications ends with %s", async (label, expectedPromptCount) => {
  const { services } = await renderApp({ user: await server.createUser() });

  await pressControl(label);

  await waitFor(() => expect(screen.queryByText("Never miss a delivery")).toBeNull());
  expect(services.push.promptCount).toBe(expectedPromptCount);
});
