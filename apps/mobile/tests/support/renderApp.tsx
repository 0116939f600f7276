import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { createTestDevice, type TestDeviceOptions } from "../../../../dev/testing/createTestDevice";
import { App } from "../../src/App";
import { server } from "./server";

interface RenderOptions extends TestDeviceOptions {
  /** A device from createTestDevice or an earlier renderApp, to launch the app on its stored data. */
  device?;
  /** The deep link that launches the app, such as "cart" or "p/DL-150-830-WH". */
  path?: string;
  width?: number;
}

const renderedDevices = [];

// An unmounted app must not finish its requests during the next test.
afterEach(() => renderedDevices.splice(0).forEach((device) => device.services.network.setMode("offline")));

/** Renders the whole app against the shared server. By default: an English-speaking guest with a synced catalog. */
export async function renderApp({ device, path, width = 390, ...deviceOptions }: RenderOptions = {}) {
  device ??= await createTestDevice(server, deviceOptions);
  renderedDevices.push(device);
  device.services.links.initialUrl = path === undefined ? null : `luxkontor://${path}`;
  const size = { width, height: 844, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });

  await render(<App services={device.services} />);
  await waitFor(() => expect(screen.queryAllByText(/./).length).toBeGreaterThan(0));
  return device;
}

/** Waits until the control is shown and enabled, then presses it. */
export async function pressControl(name: string | RegExp, role = "button", scope = screen) {
  await fireEvent.press(await scope.findByRole(role, { name, disabled: false }));
}

export async function enterText(label: string | RegExp, text: string, scope = screen) {
  await fireEvent.changeText(await scope.findByLabelText(label), text);
}
