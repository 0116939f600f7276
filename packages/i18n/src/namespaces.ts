import { account } from "./messages/account";
import { addresses } from "./messages/addresses";
import { cart } from "./messages/cart";
import { catalog } from "./messages/catalog";
import { checkout } from "./messages/checkout";
import { common } from "./messages/common";
import { dashboard } from "./messages/dashboard";
import { errors } from "./messages/errors";
import { notifications } from "./messages/notifications";
import { onboarding } from "./messages/onboarding";
import { orders } from "./messages/orders";
import { products } from "./messages/products";
import { projects } from "./messages/projects";
import { quote } from "./messages/quote";
import { scanner } from "./messages/scanner";
import { session } from "./messages/session";

export const NAMESPACES = {
  account,
  addresses,
  cart,
  catalog,
  checkout,
  common,
  dashboard,
  errors,
  notifications,
  onboarding,
  orders,
  products,
  projects,
  quote,
  scanner,
  session,
};
