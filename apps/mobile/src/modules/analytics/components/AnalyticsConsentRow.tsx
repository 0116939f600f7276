import { useTranslation } from "@luxkontor/i18n";
import { SwitchRow } from "@luxkontor/ui";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { readAnalyticsConsent, updateAnalyticsConsent } from "../data/consent";

export function AnalyticsConsentRow() {
  const { t } = useTranslation();
  const updateConsent = useDataMutation(updateAnalyticsConsent);
  const { data: analyticsConsent = false } = useLocalQuery({
    key: ["analyticsConsent"],
    topics: ["analytics"],
    readData: ({ database, ownerId }) => readAnalyticsConsent(database, ownerId),
  });
  return (
    <SwitchRow
      icon={ChartNoAxesColumn}
      title={t("account.analytics")}
      description={t("account.analyticsDescription")}
      value={updateConsent.isPending ? updateConsent.variables : analyticsConsent}
      onChange={updateConsent.mutate}
    />
  );
}
