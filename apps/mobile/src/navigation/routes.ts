import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** The project and room to which a search or a scan adds its items. */
export interface ProjectTarget {
  projectId: string;
  room: string | null;
}

export type TabParamList = {
  Dashboard: undefined;
  Catalog: undefined;
  Scan: undefined;
  Projects: undefined;
  Cart: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  /** Goes back when the user has signed in, so the screen below continues with the same data. */
  SignIn: { reason: "checkout" | "expired" | "order" | "sharedProject" } | undefined;
  Account: undefined;
  Profile: undefined;
  Addresses: undefined;

  Product: { articleNo: string; quantity?: number; target?: ProjectTarget };
  ProductSearch: ProjectTarget;

  ProjectScan: ProjectTarget;

  Project: { projectId: string };
  SharedProject: { token: string };

  QuickOrder: undefined;
  Checkout: undefined;
  /** Opens the payment page when the order awaits its payment. */
  OrderConfirmation: { orderId: string };
  Orders: undefined;
  Order: { orderId: string };

  Notifications: undefined;
  NotificationSettings: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
