import { useTranslation } from "@luxkontor/i18n";
import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { ProfilePane } from "../modules/account/components/ProfilePane";
import { AccountScreen } from "../modules/account/screens/AccountScreen";
import { AddressesPane } from "../modules/addresses/components/AddressesPane";
import { QuickOrderScreen } from "../modules/cart/screens/QuickOrderScreen";
import { ProductScreen } from "../modules/catalog/screens/ProductScreen";
import { ProductSearchScreen } from "../modules/catalog/screens/ProductSearchScreen";
import { CheckoutScreen } from "../modules/checkout/screens/CheckoutScreen";
import { OrderConfirmationScreen } from "../modules/checkout/screens/OrderConfirmationScreen";
import { NotificationSettingsButton } from "../modules/notifications/components/NotificationSettingsButton";
import { NotificationSettingsScreen } from "../modules/notifications/screens/NotificationSettingsScreen";
import { NotificationsScreen } from "../modules/notifications/screens/NotificationsScreen";
import { OrderScreen } from "../modules/orders/screens/OrderScreen";
import { OrdersScreen } from "../modules/orders/screens/OrdersScreen";
import { ProjectScanScreen } from "../modules/scanner/screens/ProjectScanScreen";
import { ProjectScreen } from "../modules/projects/screens/ProjectScreen";
import { SharedProjectScreen } from "../modules/projects/screens/SharedProjectScreen";
import { SignInScreen } from "../modules/session/screens/SignInScreen";
import type { RootStackParamList } from "./routes";
import { ScreenBoundary } from "./ScreenBoundary";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: "minimal",
  headerTitleAlign: "center",
  headerTitleStyle: { fontSize: 16 },
};

function renderScreenLayout({ options, children }: { options: NativeStackNavigationOptions; children: ReactElement }) {
  return <ScreenBoundary consumedEdge={options.headerShown === false ? null : "top"}>{children}</ScreenBoundary>;
}

export function RootNavigator() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false, title: t("common.appName") }} />

      <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t("common.signIn") }} />
      <Stack.Screen name="Account" component={AccountScreen} options={{ title: t("account.title") }} />
      <Stack.Screen name="Profile" component={ProfilePane} options={{ title: t("account.profileAndCompany") }} />
      <Stack.Screen name="Addresses" component={AddressesPane} options={{ title: t("addresses.title") }} />

      <Stack.Screen
        name="Product"
        component={ProductScreen}
        options={{ title: t("catalog.product"), headerTitle: "" }}
      />
      <Stack.Screen name="ProductSearch" component={ProductSearchScreen} options={{ title: t("catalog.addProduct") }} />

      <Stack.Screen name="QuickOrder" component={QuickOrderScreen} options={{ title: t("cart.quickOrder") }} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} options={{ title: t("checkout.title") }} />
      <Stack.Screen
        name="OrderConfirmation"
        component={OrderConfirmationScreen}
        options={{ title: t("checkout.confirmationTitle") }}
      />
      <Stack.Screen name="Project" component={ProjectScreen} options={{ title: t("projects.project") }} />
      <Stack.Screen
        name="ProjectScan"
        component={ProjectScanScreen}
        options={{ headerShown: false, title: t("projects.scanLabels") }}
      />
      <Stack.Screen name="SharedProject" component={SharedProjectScreen} options={{ title: t("projects.shared") }} />

      <Stack.Screen name="Orders" component={OrdersScreen} options={{ title: t("orders.title") }} />
      <Stack.Screen name="Order" component={OrderScreen} options={{ title: t("orders.order") }} />

      <Stack.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{ title: t("notifications.title"), headerRight: () => <NotificationSettingsButton /> }}
      />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
        options={{ title: t("notifications.settingsTitle") }}
      />
    </Stack.Navigator>
  );
}
