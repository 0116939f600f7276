import type { Schemas } from "@luxkontor/api-client";
import type { NavigationContainerRef } from "@react-navigation/native";
import { useRef } from "react";

import type { RootStackParamList, TabParamList } from "../../../navigation/routes";
import { useTrackEvent } from "./useTrackEvent";

const SCREENS_BY_ROUTE_NAME: Record<string, Schemas["AnalyticsScreen"]> = {
  Account: "account",
  Cart: "cart",
  Catalog: "catalog",
  Checkout: "checkout",
  Dashboard: "dashboard",
  Notifications: "notifications",
  Order: "order",
  Orders: "orders",
  Product: "product",
  Project: "project",
  Projects: "projects",
  Scan: "scan",
} satisfies Partial<Record<keyof RootStackParamList | keyof TabParamList, Schemas["AnalyticsScreen"]>>;

/** Returns a navigation state listener that records screen_viewed when another route has received the focus. */
export function useTrackScreenView(navigation: NavigationContainerRef<RootStackParamList>): () => void {
  const trackEvent = useTrackEvent();
  const previousRouteKey = useRef<string>(undefined);

  return () => {
    const route = navigation.getCurrentRoute();
    if (!route || route.key === previousRouteKey.current) return;
    previousRouteKey.current = route.key;
    const screen = SCREENS_BY_ROUTE_NAME[route.name];
    if (screen) trackEvent("screen_viewed", { screen });
  };
}
