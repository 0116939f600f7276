import { useTranslation } from "@luxkontor/i18n";
import { Notice } from "@luxkontor/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";

import type { User } from "../../../runtime/DataContext";

/** Explains why a user without a company cannot order. */
export function ApprovalNotice({ user }: { user: User }) {
  const { t } = useTranslation();
  if (user.company) return null;
  if (user.rejectedAt) {
    return (
      <Notice
        tone="warning"
        icon={CircleAlert}
        title={t("account.rejectedTitle")}
        message={t("account.rejectedMessage")}
      />
    );
  }
  return <Notice tone="info" icon={Clock} title={t("account.pendingTitle")} message={t("account.pendingMessage")} />;
}
