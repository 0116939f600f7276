import type { User } from "../../../runtime/DataContext";

export type AccountStatus = "guest" | "pending" | "rejected" | "approved";

export function getAccountStatus(user: Pick<User, "role" | "rejectedAt"> | null): AccountStatus {
  if (!user) return "guest";
  if (user.role === "customer") return "approved";
  return user.rejectedAt ? "rejected" : "pending";
}
