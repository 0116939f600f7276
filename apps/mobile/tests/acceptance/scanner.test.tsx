import { screen, waitFor } from "@testing-library/react-native";

import { createTestDevice } from "../../../../dev/testing/createTestDevice";
import { DOWNLIGHT } from "../../../../dev/testing/seedValues";
import { pressControl, renderApp } from "../support/renderApp";
import { CODE_FIELD_LABEL, findHeading, scanCode, submitCode } from "../support/scanning";
import { server } from "../support/server";

test("check 6: a denied camera shows an explanation and a settings link, and a typed EAN opens the product", async () => {
  const device = await createTestDevice(server);
  device.services.camera.permission = "blocked";
  await renderApp({ device, path: "scan" });

  expect(await screen.findByText(/allow Luxkontor to use the camera in the settings/)).toBeVisible();
  await pressControl("Open settings");
  await waitFor(() => expect(device.services.links.settingsOpenCount).toBe(1));

  await submitCode(DOWNLIGHT.ean);

  expect(await findHeading("Downlight Arlo 150")).toBeVisible();
});

test("check 7: a QR code with an unknown code shows No product found", async () => {
  const device = await renderApp({ path: "scan" });

  await scanCode(device, "https://example.com/p/XR-200", { type: "qr", eventCount: 1 });

  expect(await findHeading("No product found")).toBeOnTheScreen();
  expect(screen.getByText("https://example.com/p/XR-200")).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_FIELD_LABEL)).toBeOnTheScreen();
  expect(device.services.haptics.playedFeedback).toEqual(["error"]);
  expect(device.services.browser.openedUrls).toEqual([]);
});
