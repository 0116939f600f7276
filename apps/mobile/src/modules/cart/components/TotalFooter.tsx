import { useTranslation } from "@luxkontor/i18n";
import { Notice, Text, XStack } from "@luxkontor/ui";
import Info from "lucide-react-native/icons/info";
import type { PropsWithChildren } from "react";

interface TotalFooterProps {
  grossCents: number;
  /** Why the action is disabled. */
  disabledReason: string | null;
}

/** Keeps the gross total next to the action, however long the list is. Its child is the action. */
export function TotalFooter({ grossCents, disabledReason, children }: PropsWithChildren<TotalFooterProps>) {
  const { t, formatMoney } = useTranslation();
  return (
    <>
      {disabledReason === null ? (
        <XStack flexWrap="wrap" justifyContent="space-between" columnGap={12}>
          <Text color="text-muted">{t("cart.grossTotal")}</Text>
          <Text variant="heading">{formatMoney(grossCents)}</Text>
        </XStack>
      ) : (
        <Notice icon={Info} message={disabledReason} />
      )}
      {children}
    </>
  );
}
