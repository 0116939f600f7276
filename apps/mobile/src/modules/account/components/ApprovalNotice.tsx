import { useTranslation } from "@luxkontor/i18n";
import { Notice } from "@luxkontor/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";

import type { User } from "../../../runtime/DataContext";
import { getAccountStatus } from "../../auth/lib/getAccountStatus";

const APPEARANCES = {
  pending: { icon: Clock, tone: "warning" },
  rejected: { icon: CircleAlert, tone: "danger" },
} as const;

/** Explains why a user without a company cannot order. */
export function ApprovalNotice({ user }: { user: User }) {
  const { t } = useTranslation();
  const status = getAccountStatus(user);

  if (status !== "pending" && status !== "rejected") return null;
  return (
    <Notice {...APPEARANCES[status]} title={t(`account.${status}Title`)} message={t(`account.${status}Message`)} />
  );
}
