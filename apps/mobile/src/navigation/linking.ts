import type { LinkingOptions } from "@react-navigation/native";

import type { AppServices } from "../platform/AppServices";
import type { RootStackParamList } from "./routes";

export function createLinkingOptions(
  { apiUrl, links }: AppServices,
  pendingLink: string | null,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [links.createAppUrl(""), apiUrl],
    getInitialURL: () => pendingLink ?? links.getInitialUrl(),
    subscribe: (listener) => links.onUrl(listener),
    config: {
      initialRouteName: "Tabs",
      screens: {
        Tabs: { screens: { Dashboard: "", Catalog: "catalog", Scan: "scan", Projects: "projects", Cart: "cart" } },
        Account: "account",
        Product: "p/:articleNo",
        SharedProject: "s/:token",
        Orders: "orders",
        Order: "orders/:orderId",
        Notifications: "notifications",
        NotificationSettings: "notifications/settings",
      },
    },
  };
}
