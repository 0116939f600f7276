import { useTranslation } from "@luxkontor/i18n";
import { DarkTheme, Icon, Text, Touchable, XStack, YStack } from "@luxkontor/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import UserRound from "lucide-react-native/icons/user-round";

import type { User } from "../../../runtime/DataContext";

function getInitials(displayName: string): string {
  const initials = displayName.split(/[\s-]+/).flatMap((word) => [...word].slice(0, 1));
  return [...initials.slice(0, 1), ...initials.slice(1).slice(-1)].join("").toUpperCase();
}

/** Shows who is signed in. For a guest, it invites to sign in. */
export function ProfileCard({ user, onSignIn }: { user: User | null; onSignIn: () => void }) {
  const { t } = useTranslation();
  const card = (
    <DarkTheme>
      <XStack gap={14} padding={16} borderRadius="card" backgroundColor="surface">
        <YStack
          width={52}
          height={52}
          alignItems="center"
          justifyContent="center"
          borderRadius="pill"
          backgroundColor="accent"
        >
          {user ? (
            <Text variant="heading" color="on-accent" allowFontScaling={false} aria-hidden>
              {getInitials(user.displayName)}
            </Text>
          ) : (
            <Icon icon={UserRound} color="on-accent" size={26} />
          )}
        </YStack>
        <YStack flex={1} gap={2}>
          <Text variant="heading" maxFontSizeMultiplier={1.4}>
            {user?.displayName ?? t("account.guestTitle")}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {user?.email ?? t("account.guestDescription")}
          </Text>
        </YStack>
        {!user && <Icon icon={ChevronRight} size={20} />}
      </XStack>
    </DarkTheme>
  );
  return user ? card : <Touchable onPress={() => onSignIn()}>{card}</Touchable>;
}
