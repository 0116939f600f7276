import { SplitView, useIsTablet } from "@luxkontor/ui";
import { type ComponentType, useState } from "react";

import type { ScreenProps } from "../../../navigation/routes";
import { AddressesPane } from "../../addresses/components/AddressesPane";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { NotificationSettingsScreen } from "../../notifications/screens/NotificationSettingsScreen";
import { type AccountDetailName, AccountMenu } from "../components/AccountMenu";
import { ProfilePane } from "../components/ProfilePane";

const DETAIL_PANES: Record<AccountDetailName, ComponentType> = {
  Profile: ProfilePane,
  Addresses: AddressesPane,
  NotificationSettings: NotificationSettingsScreen,
};

export function AccountScreen({ navigation }: ScreenProps<"Account">) {
  const user = useCurrentUser();
  const isTablet = useIsTablet();
  const [pressedName, setPressedName] = useState<AccountDetailName>("Profile");
  // The session or the approval can end while a detail is shown.
  const isPressedDetailAvailable = pressedName === "Addresses" ? Boolean(user?.company) : user !== null;
  const selectedName = isPressedDetailAvailable ? pressedName : "Profile";
  const DetailPane = DETAIL_PANES[selectedName];

  function selectDetail(name: AccountDetailName): void {
    setPressedName(name);
    if (!isTablet) navigation.navigate(user ? name : "SignIn");
  }

  return (
    <SplitView
      list={<AccountMenu user={user} selectedName={isTablet ? selectedName : undefined} onSelect={selectDetail} />}
      detail={<DetailPane />}
    />
  );
}
