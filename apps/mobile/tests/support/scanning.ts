import { setTimeout } from "node:timers/promises";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { OUT_OF_VIEW_MS } from "../../src/modules/scanner/lib/CodeTracker";
import { enterText } from "./renderApp";

export const CODE_FIELD_LABEL = "Article number or EAN";

/** The screen is kept awake exactly while the camera runs. */
export function waitForCamera({ services }) {
  return waitFor(() => expect(services.camera.wakeLockCount).toBe(1));
}

/** Delivers the equal events that a symbol in view causes. */
export async function scanCode(device, data: string, { type = "ean13", eventCount = 2 } = {}) {
  await waitForCamera(device);
  device.services.camera.emitBarcodes(...Array(eventCount).fill({ type, data }));
}

export async function waitUntilOutOfView(device) {
  await waitForCamera(device);
  await setTimeout(OUT_OF_VIEW_MS + 50);
}

export async function submitCode(text: string) {
  await enterText(CODE_FIELD_LABEL, text);
  await fireEvent(screen.getByLabelText(CODE_FIELD_LABEL), "submitEditing", { nativeEvent: { text } });
}

export function findHeading(name: string) {
  return screen.findByRole("heading", { name });
}
