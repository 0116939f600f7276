import "./messageEventPolyfill";

import NetInfo from "@react-native-community/netinfo";

import type { NetworkService } from "./NetworkService";

// By default, NetInfo polls a third-party host. The app learns reachability from its own requests.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const expoNetworkService: NetworkService = {
  fetch: (url, init) => fetch(url, init),
  WebSocket,
  // isConnected is null while the state is unknown.
  onConnectionChange: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
