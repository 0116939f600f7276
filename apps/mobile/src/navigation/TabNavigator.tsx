import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { CartScreen } from "../modules/cart/screens/CartScreen";
import { CatalogScreen } from "../modules/catalog/screens/CatalogScreen";
import { useCheckoutOutcomeToast } from "../modules/checkout/hooks/useCheckoutOutcomeToast";
import { DashboardScreen } from "../modules/dashboard/screens/DashboardScreen";
import { ProjectsScreen } from "../modules/projects/screens/ProjectsScreen";
import { ScanScreen } from "../modules/scanner/screens/ScanScreen";
import { useSessionEndNotice } from "../modules/session/hooks/useSessionEndNotice";
import type { TabParamList } from "./routes";
import { ScreenBoundary } from "./ScreenBoundary";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

function renderScreenLayout({ children }: { children: ReactElement }) {
  return <ScreenBoundary consumedEdge="bottom">{children}</ScreenBoundary>;
}

export function TabNavigator() {
  useSessionEndNotice();
  useCheckoutOutcomeToast();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Catalog" component={CatalogScreen} />
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Cart" component={CartScreen} />
    </Tab.Navigator>
  );
}
