// The browser preview: the same App as on a phone, with stand-ins for what a browser lacks.
import { Assets as NAVIGATION_ASSETS } from "@react-navigation/elements";
import { BarcodeDetector, prepareZXingModule } from "barcode-detector/ponyfill";
import { registerRootComponent } from "expo";
import { Asset } from "expo-asset";
import { Image } from "react-native";

import { App } from "../../apps/mobile/src/App";
import { createPreviewServices } from "./createPreviewServices";
import { AUTH_WINDOW_NAME } from "./FakePopupBrowserService";

// expo-camera decodes with the global BarcodeDetector, and would otherwise load one from another host.
prepareZXingModule({ overrides: { locateFile: (fileName: string) => `/vendor/${fileName}` } });
Object.assign(globalThis, { BarcodeDetector });

// react-native-web ignores the thumbColor of a Switch that is on.
const SWITCH_THUMB_RULE = 'div:has(+ input[role="switch"]) { background-color: white !important; }';
document.head.insertAdjacentHTML("beforeend", `<style>${SWITCH_THUMB_RULE}</style>`);

// A phone bundles the header's icons. A browser requests each on first use, which fails offline.
for (const asset of NAVIGATION_ASSETS as number[]) void Image.prefetch(Asset.fromModule(asset).uri);

// A popup only carries its redirect URL back to the window that opened it.
if (window.name !== AUTH_WINDOW_NAME) {
  const services = createPreviewServices();
  registerRootComponent(() => <App services={services} />);
}
