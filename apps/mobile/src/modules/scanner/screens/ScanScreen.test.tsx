import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { DOWNLIGHT, PANEL } from "../../../../../../dev/testing/seedValues";
import { enterText, pressControl, renderApp } from "../../../../tests/support/renderApp";
import {
  CODE_FIELD_LABEL,
  findHeading,
  scanCode,
  submitCode,
  waitForCamera,
  waitUntilOutOfView,
} from "../../../../tests/support/scanning";
import { server } from "../../../../tests/support/server";
import { createProject } from "../../projects/data/projectEdits";
import { shareProjectLink } from "../../projects/data/shareLinks";

async function renderScanner(cameraState = {}) {
  const device = await createTestDevice(server);
  Object.assign(device.services.camera, cameraState);
  return renderApp({ device, path: "scan" });
}

/** Sends the event of the native back gesture. */
async function dismissProduct(name) {
  await fireEvent(await findHeading(name), "dismissed", { nativeEvent: { dismissCount: 1 } });
}

describe("a scan", () => {
  test("with the same event five times opens the product once, with haptics and an announcement", async () => {
    const device = await renderScanner();

    await scanCode(device, PANEL.ean, { eventCount: 5 });
    await dismissProduct("LED panel Plano 625");

    expect(await screen.findByText("Hold a label in the frame")).toBeVisible();
    expect(device.services.haptics.playedFeedback).toEqual(["success"]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("LED panel Plano 625 found");
  });

  test("of the same code opens the product again after the code has left the view", async () => {
    const device = await renderScanner();
    await scanCode(device, PANEL.ean);
    await dismissProduct("LED panel Plano 625");

    await waitUntilOutOfView(device);
    await scanCode(device, PANEL.ean);

    expect(await findHeading("LED panel Plano 625")).toBeVisible();
  });

  test("of a carton proposes the carton quantity", async () => {
    await scanCode(await renderScanner(), DOWNLIGHT.cartonGtin, { type: "itf14" });

    expect(await screen.findByText("Carton of 6 proposed as the quantity")).toBeVisible();
    expect(await screen.findByDisplayValue("6")).toBeVisible();
  });

  test("of a share link opens the shared project", async () => {
    const device = await renderApp({ user: await server.createUser(), path: "scan" });
    await shareProjectLink(device.context, await createProject(device.context, { name: "Office 2F" }));

    await scanCode(device, device.services.links.sharedTexts[0], { type: "qr" });

    expect(await findHeading("Office 2F")).toBeVisible();
  });

  test.each([
    ["7,000 characters", "7".repeat(7000)],
    ["control characters", "\u0000\u0007\u001b"],
    ["broken percent-encoding", "https://example.com/p/%E0%A4%A"],
  ])("of %s shows No product found", async (_, text) => {
    await scanCode(await renderScanner(), text, { type: "qr" });

    expect(await findHeading("No product found")).toBeOnTheScreen();
  });

  test("that missed offline is offered after the next sync", async () => {
    const device = await createTestDevice(server, { isSynced: false });
    device.services.network.setMode("offline");
    await renderApp({ device, path: "scan" });
    await scanCode(device, PANEL.ean);
    await screen.findByText(/We will look for this code again after the next sync/);
    await pressControl("Continue scanning");

    device.services.network.setMode("online");
    await pressControl("An earlier scan was found");
    await pressControl(/Now found/);

    expect(await findHeading("LED panel Plano 625")).toBeVisible();
  });
});

describe("the camera", () => {
  test("stops on another tab and runs again on return", async () => {
    const device = await renderScanner();
    await waitForCamera(device);

    await pressControl("Cart", "tab");
    expect(device.services.camera).toMatchObject({ previewProps: null, wakeLockCount: 0 });
    await pressControl("Scan", "tab");
    await scanCode(device, PANEL.ean);

    expect(await findHeading("LED panel Plano 625")).toBeVisible();
  });

  test("stops while the app is in the background", async () => {
    const device = await renderScanner();
    await waitForCamera(device);

    await act(() => device.services.lifecycle.setActive(false));

    expect(device.services.camera).toMatchObject({ previewProps: null, wakeLockCount: 0 });
  });

  test("appears when the user allows it in the prompt", async () => {
    await renderScanner({ permission: "undetermined" });

    await pressControl("Use the camera");

    expect(await screen.findByText("Hold a label in the frame")).toBeVisible();
  });

  test("appears on resume after it was allowed in the settings", async () => {
    const { services } = await renderScanner({ permission: "blocked" });
    await screen.findByText("No access to the camera");

    await act(() => services.lifecycle.setActive(false));
    services.camera.permission = "granted";
    await act(() => services.lifecycle.setActive(true));

    expect(await screen.findByText("Hold a label in the frame")).toBeVisible();
  });

  test("receives the torch state once it is ready", async () => {
    const { camera } = (await renderScanner({ startResult: "pending" })).services;
    await pressControl("Torch", "switch");
    expect(camera.previewProps.isTorchOn).toBe(false);

    await act(() => camera.previewProps.onReady());

    expect(camera.previewProps.isTorchOn).toBe(true);
  });

  test("zooms by button and continues from there by pinch", async () => {
    const { camera } = (await renderScanner()).services;

    await pressControl("Zoom 2×", "radio");
    await act(() =>
      fireGestureHandler(getByGestureTestId("zoomGesture"), [{ scale: 1 }, { scale: 1 }, { scale: 1.5 }]),
    );

    await waitFor(() => expect(camera.previewProps.zoomFactor).toBe(3));
  });
});

describe("manual entry", () => {
  test.each([
    [{ permission: "undetermined" }, "Scan labels"],
    [{ permission: "denied" }, "No access to the camera"],
    [{ startResult: "error" }, "Camera unavailable"],
  ])("works with the camera state %j", async (cameraState, title) => {
    await renderScanner(cameraState);
    await screen.findByText(title);

    await submitCode("pn 625 840 wh");

    expect(await findHeading("LED panel Plano 625")).toBeVisible();
  });

  test("opens a suggestion for an EAN prefix", async () => {
    await renderScanner();
    await pressControl("Enter code");

    await enterText(CODE_FIELD_LABEL, "20000462500");
    await pressControl(/2000046250016/);

    expect(await findHeading("LED panel Plano 625")).toBeVisible();
  });

  test("names a wrong check digit", async () => {
    await renderScanner({ permission: "denied" });

    await enterText(CODE_FIELD_LABEL, "2000001500018");

    expect(await screen.findByText("Wrong check digit: as an EAN, this number would end in 9, not 8.")).toBeVisible();
  });

  test("offers a missed code for editing", async () => {
    await renderScanner({ permission: "denied" });
    await submitCode("DL-150-830-WX");

    await pressControl("Edit code");

    expect(screen.getByLabelText(CODE_FIELD_LABEL)).toHaveDisplayValue("DL-150-830-WX");
  });
});

test("the recent scans are cleared after a confirmation", async () => {
  await scanCode(await renderScanner(), PANEL.ean);
  await dismissProduct("LED panel Plano 625");
  await pressControl("Recent scans");

  await pressControl("Clear history");
  await pressControl("Delete");

  expect(await screen.findByText("No scans yet")).toBeOnTheScreen();
});

test("a product URL from the phone's own camera opens the product", async () => {
  const { services } = await renderApp();

  await act(() => services.links.emitUrl(`${server.apiUrl}/p/T8%2013.5%2F840`));

  expect(await findHeading("LED tube Tubo 1200")).toBeVisible();
});
