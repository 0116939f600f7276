import { useTranslation } from "@luxkontor/i18n";
import { Button, Heading, ListCard, ListRow, Screen, ScrollContent, Text, YStack } from "@luxkontor/ui";
import BadgePercent from "lucide-react-native/icons/badge-percent";
import TabletSmartphone from "lucide-react-native/icons/tablet-smartphone";
import Truck from "lucide-react-native/icons/truck";

import { useSignIn } from "../hooks/useSignIn";
import { BrandHero } from "./BrandHero";

const MAX_WIDTH = 560;
const BENEFITS = [
  { name: "prices", icon: BadgePercent },
  { name: "orders", icon: Truck },
  { name: "projects", icon: TabletSmartphone },
] as const;

export function SignInPane({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const registerAccount = useSignIn("register");

  return (
    <Screen
      footer={
        <YStack alignSelf="center" gap={8} width="100%" maxWidth={MAX_WIDTH - 32}>
          <Button label={t("common.signIn")} isLoading={signIn.isPending} onPress={signIn.mutate} />
          <Button
            variant="secondary"
            label={t("session.register")}
            isLoading={registerAccount.isPending}
            onPress={registerAccount.mutate}
          />
        </YStack>
      }
    >
      <ScrollContent contentContainerStyle={{ maxWidth: MAX_WIDTH }} tabIndex={0}>
        <BrandHero flexGrow={1} maxHeight={420} borderRadius="card">
          <Heading variant="subtitle" textAlign="center" maxFontSizeMultiplier={1.3}>
            {title}
          </Heading>
          <Text textAlign="center" maxFontSizeMultiplier={1.4}>
            {message}
          </Text>
        </BrandHero>
        <ListCard>
          {BENEFITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`session.benefit_${name}`)}
              description={t(`session.benefitDescription_${name}`)}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
