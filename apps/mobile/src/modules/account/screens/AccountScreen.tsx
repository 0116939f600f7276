import { useTranslation } from "@luxkontor/i18n";
import { ListCard, Screen, ScrollContent, Section } from "@luxkontor/ui";

import { AnalyticsConsentRow } from "../../analytics/components/AnalyticsConsentRow";
import { LanguageSwitch } from "../../settings/components/LanguageSwitch";

export function AccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <Section title={t("account.language")}>
          <LanguageSwitch />
        </Section>
        <ListCard>
          <AnalyticsConsentRow />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
