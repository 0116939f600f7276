import type { Translator } from "@luxkontor/i18n";

import type { User } from "../../../runtime/DataContext";
import { getAccountStatus } from "../../auth/lib/getAccountStatus";
import { MAX_LINE_COUNT } from "../../pricing/lib/limits";
import type { PricedCartLine } from "../data/pricedCart";

export type CheckoutBlocker = "rejected" | "pending" | "discontinued" | "lineLimit" | "offline" | "unknownVariant";

/** Returns why lines cannot be checked out. A guest is not blocked but asked to sign in. */
export function findCheckoutBlocker(
  lines: PricedCartLine[],
  user: User | null,
  isOnline: boolean,
): CheckoutBlocker | null {
  const accountStatus = getAccountStatus(user);
  if (accountStatus === "rejected" || accountStatus === "pending") return accountStatus;
  if (lines.some((line) => line.variant?.isActive === false)) return "discontinued";
  if (lines.length > MAX_LINE_COUNT) return "lineLimit";
  if (!isOnline) return "offline";
  return lines.some((line) => line.variant === null) ? "unknownVariant" : null;
}

export function describeBlocker(blocker: CheckoutBlocker, { t }: Translator): string {
  return t(`cart.blocker_${blocker}`, { limit: MAX_LINE_COUNT });
}
