import { useTranslation } from "@luxkontor/i18n";
import {
  Badge,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  Text,
  XStack,
  YStack,
} from "@luxkontor/ui";
import Pencil from "lucide-react-native/icons/pencil";
import { type PropsWithChildren, useState } from "react";
import { useWindowDimensions } from "react-native";

import type { User } from "../../../runtime/DataContext";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { SignInPane } from "../../session/components/SignInPane";
import { DisplayNameSheet } from "./DisplayNameSheet";

/** At font scale 1. With less room, the children of a FieldRow move below its value. */
const MIN_FIELD_WIDTH = 110;

function FieldRow({ label, value, children }: PropsWithChildren<{ label: string; value: string }>) {
  const { fontScale } = useWindowDimensions();
  return (
    <XStack flexWrap="wrap" columnGap={12} minHeight={64} paddingHorizontal={14} paddingVertical={8}>
      <YStack flexGrow={1} flexShrink={1} flexBasis={MIN_FIELD_WIDTH * fontScale}>
        <Text variant="caption">{label}</Text>
        <Text variant="strong">{value}</Text>
      </YStack>
      {children}
    </XStack>
  );
}

function CompanyFields({ user: { company, requestedCompanyName } }: { user: User }) {
  const { t } = useTranslation();
  if (!company) {
    return (
      <ListCard>
        <FieldRow label={t("account.requestedCompanyName")} value={requestedCompanyName} />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <FieldRow label={t("account.companyName")} value={company.name} />
      <FieldRow label={t("account.customerNumber")} value={company.customerNumber}>
        <Badge tone="success" label={t("account.approved")} />
      </FieldRow>
      <FieldRow
        label={t("account.paymentMethods")}
        value={t(company.invoiceAllowed ? "account.invoiceAndOnlinePayment" : "account.onlinePayment")}
      />
    </ListCard>
  );
}

export function ProfilePane() {
  const { t, language } = useTranslation();
  const user = useCurrentUser();
  const [isEditingName, setIsEditingName] = useState(false);
  const openPasswordPage = useDataMutation(({ services }) =>
    services.browser.openPage(`${services.apiUrl}/auth/forgot-password?language=${language}`),
  );

  if (!user) return <SignInPane title={t("account.guestPaneTitle")} message={t("session.reason_default")} />;
  return (
    <Screen>
      <ScrollContent contentContainerStyle={{ paddingTop: 8 }}>
        <Section title={t("account.profile")}>
          <ListCard>
            <FieldRow label={t("account.name")} value={user.displayName}>
              <YStack marginRight={-12}>
                <IconButton icon={Pencil} label={t("account.editName")} onPress={() => setIsEditingName(true)} />
              </YStack>
            </FieldRow>
            <FieldRow label={t("account.email")} value={user.email} />
            <ListRow
              title={t("account.changePassword")}
              description={t("account.changePasswordDescription")}
              onPress={openPasswordPage.mutate}
            />
          </ListCard>
        </Section>
        <Section title={t("account.company")}>
          <CompanyFields user={user} />
          <Text variant="caption" textAlign="center">
            {t("account.companyHint")}
          </Text>
        </Section>
      </ScrollContent>
      {isEditingName && <DisplayNameSheet displayName={user.displayName} onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
