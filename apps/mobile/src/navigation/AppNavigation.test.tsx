import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { enterText, pressControl, renderApp } from "../../tests/support/renderApp";

async function showKeyboard(height) {
  const event = { endCoordinates: { screenX: 0, screenY: 844 - height, width: 390, height } };
  await act(() => ["keyboardWillShow", "keyboardDidShow"].forEach((name) => DeviceEventEmitter.emit(name, event)));
}

test("a link hides an open sheet, which returns with its typed text", async () => {
  const { services } = await renderApp({ path: "projects" });
  await pressControl("New project");
  await enterText("Project name", "Town hall");

  await act(() => services.links.emitUrl("luxkontor://cart"));
  await waitFor(() => expect(screen.queryByLabelText("Project name", { includeHiddenElements: true })).toBeNull());
  await pressControl("Projects", "tab");

  expect(await screen.findByLabelText("Project name")).toHaveDisplayValue("Town hall");
});

test("the screen reader's escape gesture closes a sheet", async () => {
  await renderApp({ path: "projects" });
  await pressControl("New project");
  const [sheet] = screen.container.queryAll((element) => element.props.onAccessibilityEscape);

  await fireEvent(sheet, "accessibilityEscape");

  expect(screen.queryByLabelText("Project name")).toBeNull();
});

test.each([
  { name: "the on-screen keyboard hides", height: 336, tabCount: 0 },
  { name: "the shortcut bar of a hardware keyboard keeps", height: 69, tabCount: 5 },
])("$name the tab bar", async ({ height, tabCount }) => {
  await renderApp({ path: "projects" });
  await screen.findByRole("tab", { name: "Projects" });

  await showKeyboard(height);

  expect(screen.queryAllByRole("tab")).toHaveLength(tabCount);
});

test("a link that arrives during onboarding opens after it", async () => {
  const { services } = await renderApp({ isOnboardingComplete: false });

  await act(() => services.links.emitUrl("luxkontor://p/DL-150-830-WH"));
  await pressControl("Continue as guest");

  expect(await screen.findByRole("button", { name: "Add to cart" })).toBeOnTheScreen();
});
