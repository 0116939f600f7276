import { act, screen, waitFor } from "@testing-library/react-native";

import { createFakeServices } from "../../../../dev/fakes/createFakeServices";
import { createTestDevice } from "../../../../dev/testing/createTestDevice";
import { enterText, pressControl, renderApp } from "../support/renderApp";
import { server } from "../support/server";
import { fillDatabase, limitDatabaseSize, removeDatabaseSizeLimit } from "./storage";
import { confirmCheckout, createEditedDevice, fetchServerData, runAllSyncs } from "./userData";

const STORAGE_FULL_MESSAGE = "This device's storage is full. Please free up space and try again.";
const PRODUCT_PATH = "p/DL-150-830-WH";

async function resumeApp({ services: { lifecycle } }) {
  await act(() => lifecycle.setActive(false));
  await act(() => lifecycle.setActive(true));
}

describe("with full storage", () => {
  test("the first launch names the cause, and a retry starts the app when there is space", async () => {
    const services = createFakeServices(server.apiUrl);
    const database = await services.openDatabase();
    await limitDatabaseSize(database);
    // React logs the error that the boundary catches.
    const logError = jest.spyOn(console, "error").mockImplementation();
    await renderApp({ device: { services } });
    logError.mockRestore();
    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(services.lifecycle.isSplashScreenVisible).toBe(false);

    await removeDatabaseSizeLimit(database);
    await pressControl("Try again");

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  test("a cart edit names the cause and returns to the saved quantity", async () => {
    const { device } = await createEditedDevice();
    await runAllSyncs(device.context);
    device.services.network.setMode("offline");
    await fillDatabase(device.context.database);
    await renderApp({ device, path: "cart" });

    await pressControl("Increase quantity");

    expect(await screen.findByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(await screen.findByDisplayValue("7")).toBeOnTheScreen();
  });

  test("a project edit keeps the typed name, and is saved when there is space", async () => {
    const user = await server.createUser();
    const device = await renderApp({ user, path: PRODUCT_PATH });
    await pressControl("Add to project");
    await enterText("Project name", "Hall");
    await fillDatabase(device.context.database);
    await pressControl("Add");
    await screen.findByText(STORAGE_FULL_MESSAGE);

    await removeDatabaseSizeLimit(device.context.database);
    await pressControl("Add");

    await waitFor(async () => expect((await fetchServerData(user)).projectNames).toEqual(["Hall"]));
  });

  test("a sync names the cause, and continues when the user returns with free space", async () => {
    const user = await server.createUser();
    const device = await createTestDevice(server, { user });
    const { createUuid } = device.services.crypto;
    const project = { id: createUuid(), name: "Hall", notes: "x".repeat(5000), items: [] };
    await user.api.PUT("/projects", { body: { changeId: createUuid(), baseRevision: 0, project } });
    await fillDatabase(device.context.database);
    await renderApp({ device, path: "projects" });
    await screen.findByText("Syncing is paused because this device's storage is full. Please free up space.");

    await removeDatabaseSizeLimit(device.context.database);
    await resumeApp(device);

    expect(await screen.findByText("Hall")).toBeOnTheScreen();
  });

  test("a datasheet download names the cause", async () => {
    const { services } = await renderApp({ path: PRODUCT_PATH });
    jest.spyOn(services.files, "downloadFile").mockRejectedValue(new Error("ENOSPC (No space left on device)"));

    await pressControl(/Datasheet/);

    expect(await screen.findByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
  });
});

describe("behind a captive portal", () => {
  test("the app is offline, and sends the edits when the user returns from the portal's page", async () => {
    const { user, device } = await createEditedDevice();
    device.services.network.setMode("captivePortal");
    await renderApp({ device });
    await screen.findByText("Offline");
    expect(screen.getByText(user.displayName)).toBeOnTheScreen();

    device.services.network.setMode("online");
    await resumeApp(device);

    await waitFor(async () =>
      expect(await fetchServerData(user)).toEqual({ quantities: [7], projectNames: ["Office"] }),
    );
    await waitFor(() => expect(screen.queryByText("Offline")).toBeNull());
  });

  test("a confirmed checkout is shown as unresolved until a retry places it", async () => {
    const { device } = await createEditedDevice();
    await confirmCheckout(device.context);
    device.services.network.setMode("captivePortal");
    await renderApp({ device, path: "cart" });
    await pressControl("Show order status");
    await screen.findByRole("button", { name: "Try again" });
    expect(screen.getByText("No confirmation yet")).toBeOnTheScreen();

    device.services.network.setMode("online");
    await resumeApp(device);

    expect(await screen.findByText("Thank you for your order")).toBeOnTheScreen();
  });

  test("the first catalog download is shown as failed", async () => {
    const device = await createTestDevice(server, { isSynced: false });
    device.services.network.setMode("captivePortal");

    await renderApp({ device, path: "catalog" });

    expect(await screen.findByText("Catalog not downloaded yet")).toBeOnTheScreen();
  });
});
