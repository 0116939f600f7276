import { useTranslation } from "@luxkontor/i18n";
import { ListCard, ListRow, Screen, ScrollContent, Section, Text } from "@luxkontor/ui";
import Bell from "lucide-react-native/icons/bell";
import IdCard from "lucide-react-native/icons/id-card";
import MapPin from "lucide-react-native/icons/map-pin";
import { RefreshControl } from "react-native";

import type { User } from "../../../runtime/DataContext";
import { usePullToRefresh } from "../../../runtime/usePullToRefresh";
import { useServices } from "../../../runtime/useRuntime";
import { LanguageSwitch } from "../../settings/components/LanguageSwitch";
import { ApprovalNotice } from "./ApprovalNotice";
import { LegalSection } from "./LegalSection";
import { PrivacySection } from "./PrivacySection";
import { ProfileCard } from "./ProfileCard";
import { SignOutButton } from "./SignOutButton";

/** The route of a detail on a phone. */
export type AccountDetailName = "Profile" | "Addresses" | "NotificationSettings";

interface AccountMenuProps {
  user: User | null;
  selectedName: AccountDetailName | undefined;
  onSelect: (name: AccountDetailName) => void;
}

export function AccountMenu({ user, selectedName, onSelect }: AccountMenuProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const refreshProps = usePullToRefresh(["account"]);
  const getRowProps = (name: AccountDetailName) => ({
    isSelected: name === selectedName,
    onPress: () => onSelect(name),
  });

  return (
    <Screen>
      <ScrollContent
        contentContainerStyle={{ gap: 12, paddingTop: 8 }}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        <ProfileCard user={user} onSignIn={() => onSelect("Profile")} />
        {user && <ApprovalNotice user={user} />}
        {user && (
          <ListCard>
            <ListRow
              icon={IdCard}
              title={t("account.profileAndCompany")}
              description={user.company?.name ?? user.requestedCompanyName}
              {...getRowProps("Profile")}
            />
            {user.company && <ListRow icon={MapPin} title={t("addresses.title")} {...getRowProps("Addresses")} />}
            <ListRow icon={Bell} title={t("account.notifications")} {...getRowProps("NotificationSettings")} />
          </ListCard>
        )}
        <Section title={t("account.language")}>
          <LanguageSwitch />
        </Section>
        <PrivacySection isSignedIn={user !== null} />
        <LegalSection />
        {user && <SignOutButton />}
        <Text variant="caption" textAlign="center">
          {t("account.version", { version: device.appVersion })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
