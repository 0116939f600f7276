import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";

import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

configure({ asyncUtilTimeout: 20_000 });

// The garbage collection timers of the query cache must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

// The app talks to a real server, so its updates arrive at any time and cannot be wrapped in act().
const logError = console.error;
console.error = (message, ...parameters) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message))) logError(message, ...parameters);
};
