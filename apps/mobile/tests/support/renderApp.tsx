import { NavigationIndependentTree } from "@react-navigation/native";
import { fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { Dimensions, View } from "react-native";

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

function prepareLaunch(device, { path, width = 390 }: RenderOptions) {
  renderedDevices.push(device);
  device.services.links.initialUrl = path === undefined ? null : `luxkontor://${path}`;
  const size = { width, height: 844, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

/** Renders one app per device, side by side. Returns the queries of each app. */
export async function renderApps(devices, options: RenderOptions) {
  devices.forEach((device) => prepareLaunch(device, options));
  const apps = devices.map(({ services }, index) => (
    <View key={index} testID="device">
      <NavigationIndependentTree>
        <App services={services} />
      </NavigationIndependentTree>
    </View>
  ));
  await render(<View>{apps}</View>);
  return screen.getAllByTestId("device").map(within);
}

/** Renders the whole app against the shared server. By default: an English-speaking guest with a synced catalog. */
export async function renderApp({ device, path, width, ...deviceOptions }: RenderOptions = {}) {
  device ??= await createTestDevice(server, deviceOptions);
  prepareLaunch(device, { path, width });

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
