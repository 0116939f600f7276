import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestDevice } from "../../../../dev/testing/createTestDevice";
import { DevApi } from "../../../../dev/testing/DevApi";
import { startTemporaryServer } from "../../../../dev/testing/temporaryServer";
import { pressControl, renderApp } from "../support/renderApp";

// The event counter is global to a server, so these tests have their own.
let temporaryServer;
let server;

beforeAll(async () => {
  temporaryServer = await startTemporaryServer({ worker: false });
  server = new DevApi(temporaryServer.apiUrl);
});

afterAll(() => temporaryServer.stop());

const fetchEventCount = async () => (await server.requestJson("/dev/analytics")).eventCount;

async function launchFreshApp() {
  return renderApp({ device: await createTestDevice(server, { isOnboardingComplete: false }) });
}

async function browseProducts({ services }, productCount) {
  await screen.findByRole("tab", { name: "Dashboard" });
  const { products } = await server.requestJson("/catalog");
  for (const { nameEn, variants } of products.filter((product) => product.active).slice(0, productCount)) {
    services.links.emitUrl(`luxkontor://p/${encodeURIComponent(variants[0].articleNo)}`);
    await screen.findByRole("heading", { name: nameEn });
  }
}

test("check 11: with analytics off, browsing 10 products sends no event", async () => {
  const initialEventCount = await fetchEventCount();
  const device = await launchFreshApp();
  await pressControl("Continue as guest");

  await browseProducts(device, 10);
  await device.context.runSync("analytics");

  expect((await fetchEventCount()) - initialEventCount).toBe(0);
  expect(device.services.network.requests).not.toContain("POST /events");
});

test("check 11: with analytics on, browsing 10 products sends 10 product views", async () => {
  const initialEventCount = await fetchEventCount();
  const user = await server.createUser();
  const device = await launchFreshApp();
  device.services.browser.handleAuthSession = (url) => server.submitSignInPage(url, user.email);
  await fireEvent.press(screen.getByText("Usage analytics"));
  await pressControl("Sign in");

  await browseProducts(device, 10);

  await waitFor(async () => {
    const { analyticsEvents } = (await user.api.POST("/me/export")).data.records;
    expect(analyticsEvents.filter((event) => event.name === "product_viewed")).toHaveLength(10);
  });
  expect((await fetchEventCount()) - initialEventCount).toBeGreaterThan(10);
});
