import { fireEvent, screen } from "@testing-library/react-native";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { DISCONTINUED_DOWNLIGHT, DOWNLIGHT, EPREL_BULB, PANEL } from "../../../../../../dev/testing/seedValues";
import { createProduct, storeCatalog } from "../../../../tests/support/catalogFactory";
import { enterText, pressControl, renderApp } from "../../../../tests/support/renderApp";
import { CODE_FIELD_LABEL, findHeading, scanCode, waitUntilOutOfView } from "../../../../tests/support/scanning";
import { server } from "../../../../tests/support/server";
import { createProject } from "../../projects/data/projectEdits";

async function renderBatchMode(options = {}) {
  const device = await renderApp({ path: "scan", ...options });
  await pressControl("Batch", "tab");
  return device;
}

test("a hit shows its price, and the stepper changes the total", async () => {
  await scanCode(await renderBatchMode({ user: await server.createUser() }), DOWNLIGHT.ean);

  await pressControl("Increase quantity");

  expect(await screen.findByText("Review 1 item · €160.00")).toBeVisible();
  expect(screen.getByText("Your price")).toBeVisible();
});

test("a hit shows its stock", async () => {
  await scanCode(await renderBatchMode(), EPREL_BULB.ean);

  expect(await screen.findByText("2,400 in stock")).toBeVisible();
});

test("undo reverts only the last scan", async () => {
  const device = await renderBatchMode();
  await scanCode(device, DOWNLIGHT.ean);
  await waitUntilOutOfView(device);
  await scanCode(device, DOWNLIGHT.cartonGtin, { type: "itf14" });
  await screen.findByText("Review 1 item · €700.00");
  await screen.findByText("Carton of 6");

  await pressControl("Undo");

  expect(await screen.findByText("Review 1 item · €100.00")).toBeVisible();
});

test("a discontinued item is not added and offers its successor", async () => {
  await scanCode(await renderBatchMode(), DISCONTINUED_DOWNLIGHT.ean);
  await screen.findByText("Discontinued");

  await pressControl("Add successor");

  expect(await screen.findByText("Review 1 item · €100.00")).toBeVisible();
});

test("an energy label of several variants adds the one that the user chooses", async () => {
  const device = await createTestDevice(server);
  const variants = [
    { articleNo: "WL-BK", eprelId: "77" },
    { articleNo: "WL-WH", eprelId: "77", priceDelta: "2.00" },
  ];
  await storeCatalog(device.context, [createProduct("WL", {}, variants)]);
  await scanCode(await renderBatchMode({ device }), "https://eprel.ec.europa.eu/qr/77", { type: "qr" });

  await pressControl(/WL-WH/);

  expect(await screen.findByText("Review 1 item · €12.00")).toBeVisible();
});

test("the list survives a restart and moves to the cart in one tap", async () => {
  const device = await renderBatchMode();
  await scanCode(device, PANEL.ean);
  await screen.findByText("Review 1 item · €45.50");
  await screen.unmount();
  await renderApp({ device, path: "scan" });

  await pressControl("Review 1 item · €45.50");
  await pressControl("Add to cart");

  expect(await findHeading("Cart")).toBeVisible();
  expect(await screen.findByText("LED panel Plano 625")).toBeVisible();
});

test("a cleared list can be restored", async () => {
  await scanCode(await renderBatchMode(), PANEL.ean);
  await pressControl("Review 1 item · €45.50");
  await pressControl("Clear list");
  await screen.findByText("The list is empty");

  await pressControl("Undo");

  expect(await screen.findByText("1 item · Net")).toBeOnTheScreen();
});

test("the list moves to a new project", async () => {
  await scanCode(await renderBatchMode(), PANEL.ean);
  await pressControl("Review 1 item · €45.50");

  await pressControl("Add to project");
  await enterText("Project name", "Office 2F");
  await pressControl("Add");
  await pressControl("Open");

  expect(await screen.findByText("Move all to cart")).toBeVisible();
  expect(await screen.findByText("LED panel Plano 625")).toBeVisible();
});

test("the scanner of a project adds to the chosen room and returns to the project", async () => {
  const device = await createTestDevice(server);
  await createProject(device.context, { name: "Office 2F" });
  await renderApp({ device, path: "projects" });
  await pressControl(/Office 2F/);
  await pressControl("Add product");
  await enterText("Room (optional)", "Corridor");
  await pressControl("Scan labels");

  await scanCode(device, PANEL.ean);
  await pressControl("Review 1 item · €45.50");
  await pressControl("Add to project");

  expect(await screen.findByRole("button", { name: "Add product: Corridor" })).toBeVisible();
  expect(screen.getByText("LED panel Plano 625")).toBeVisible();
});

test("a Bluetooth scanner adds codes in quick succession", async () => {
  await renderBatchMode();
  await pressControl("Enter code");
  const field = await screen.findByLabelText(CODE_FIELD_LABEL);

  for (const text of ["DLß150ß830ßWH", PANEL.ean, PANEL.ean]) {
    await fireEvent(field, "submitEditing", { nativeEvent: { text } });
  }

  expect(await screen.findByRole("button", { name: "Review 2 items · €191.00" })).toBeOnTheScreen();
});
