import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { enterText, pressControl, renderApp } from "../../../../tests/support/renderApp";
import { server } from "../../../../tests/support/server";
import { SYNC_NAMES } from "../../sync/data/syncTasks";

const enterSearchText = (text) => enterText("Name, article number or EAN", text);

test("one request fetches the stock of a page of products", async () => {
  const { services, runtime } = await renderApp({ path: "catalog" });
  // A sync that ends later would fetch the stock again.
  await Promise.all(SYNC_NAMES.map(runtime.scheduler.runSync));
  await screen.findAllByText("In stock");
  services.network.requests.length = 0;

  await enterSearchText("high bay tero");

  await screen.findByRole("button", { name: /Tero 100.*(In stock|Few left|From)/ });
  expect(services.network.requests.filter((request) => request.includes("stock"))).toEqual(["POST /stock-lookups"]);
});

test("pulling the list down syncs the catalog", async () => {
  const { services, runtime } = await renderApp({ path: "catalog" });
  await runtime.scheduler.runSync("catalog");
  services.network.requests.length = 0;

  await fireEvent(await screen.findByText("Downlight Arlo 85"), "refresh");

  await waitFor(() => expect(services.network.requests).toContain("GET /catalog"));
});

test("a category of the tree shows the products that it has counted", async () => {
  await renderApp({ path: "catalog" });

  await pressControl("Categories");
  await pressControl(/Emergency lighting.*8/, "radio");

  expect(await screen.findByText("8 products · Net prices")).toBeVisible();
});

test("a filtered product opens with the variant that satisfies the filters", async () => {
  await renderApp({ path: "catalog" });
  await enterSearchText("arlo");

  await pressControl("Filter and sort");
  await enterText("Power from (W)", "14");
  await enterText("Power up to (W)", "14");
  await pressControl(/^4000/, "checkbox");
  await pressControl("Show 1 product");
  await pressControl(/DL-150-840-WH/);

  expect(await screen.findByRole("radio", { name: /^4000/ })).toBeChecked();
});

test("the stock filter leaves out an article without stock", async () => {
  await renderApp({ path: "catalog" });
  await enterSearchText("2000390800011");
  await pressControl("Filter and sort");
  await screen.findByText("Show 1 product");

  await fireEvent(screen.getByLabelText("In stock only"), "valueChange", true);

  expect(await screen.findByText("Show 0 products")).toBeVisible();
});

test("offline, the stock filter is disabled with the reason", async () => {
  const { services } = await renderApp({ path: "catalog" });
  services.network.setMode("offline");

  await pressControl("Filter and sort");

  expect(await screen.findByText("Checking stock needs a connection to the server.")).toBeVisible();
  expect(screen.getByLabelText("In stock only")).toBeDisabled();
});

test("a search without results in one category can be extended to the whole catalog", async () => {
  await renderApp({ path: "catalog" });
  await pressControl("Outdoor", "radio");
  await enterSearchText("arlo 150");

  await pressControl("Search the whole catalog");

  expect(await screen.findByText("Downlight Arlo 150")).toBeVisible();
});

test("a first launch without network downloads the catalog on retry", async () => {
  const device = await createTestDevice(server, { isSynced: false });
  // Unlike the mode offline, this one triggers no sync when it ends.
  device.services.network.setMode("captivePortal");
  await renderApp({ device, path: "catalog" });
  await screen.findByText(/^The first download needs a connection/);

  device.services.network.setMode("online");
  await pressControl("Try again");

  expect(await screen.findByText("287 products · Net prices")).toBeVisible();
});

test("a failed catalog update names its cause", async () => {
  const device = await createTestDevice(server);
  const { network } = device.services;
  const forwardRequest = network.fetch;
  network.fetch = async (url, init) =>
    url.includes("/catalog?")
      ? Response.json({ error: { code: "too_many_attempts", message: "" } }, { status: 429 })
      : forwardRequest(url, init);

  await renderApp({ device });

  expect(await screen.findByText(/^The last update failed\. Too many attempts/)).toBeVisible();
});

test("a hanging connection does not block the search", async () => {
  const device = await createTestDevice(server);
  device.services.network.setMode("hanging");
  await renderApp({ device, path: "catalog" });

  await enterSearchText("HB-150-850-BK");

  expect(await screen.findByRole("button", { name: /High bay Tero 150.*€236.00/ })).toBeVisible();
});

test("a hanging connection counts as offline after the timeout", async () => {
  const device = await createTestDevice(server);
  device.services.network.timeoutMs = 50;
  device.services.network.setMode("hanging");

  await renderApp({ device, path: "catalog" });

  expect(await screen.findByText(/^Offline · Catalog as of/)).toBeVisible();
  expect(await screen.findByRole("button", { name: /Arlo 85.*Unavailable offline/ })).toBeVisible();
});

test("a tablet shows the selected product beside the list", async () => {
  await renderApp({ path: "catalog", width: 1024 });

  await pressControl(/LED panel Plano 300/);

  expect(await screen.findByRole("heading", { name: "LED panel Plano 300" })).toBeVisible();
  expect(screen.getByText("Downlight Arlo 85")).toBeVisible();
});
