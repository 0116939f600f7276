import type { IconSource, Tone } from "@luxkontor/ui";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import CreditCard from "lucide-react-native/icons/credit-card";
import Inbox from "lucide-react-native/icons/inbox";
import PackageCheck from "lucide-react-native/icons/package-check";
import Truck from "lucide-react-native/icons/truck";
import X from "lucide-react-native/icons/x";

import type { OrderStatus } from "../data/orders";

export const STATUS_APPEARANCE: Record<OrderStatus, { tone: Tone; icon: IconSource }> = {
  pending_payment: { tone: "warning", icon: CreditCard },
  received: { tone: "neutral", icon: Inbox },
  confirmed: { tone: "accent", icon: ClipboardCheck },
  shipped: { tone: "info", icon: Truck },
  delivered: { tone: "success", icon: PackageCheck },
  cancelled: { tone: "danger", icon: X },
};
