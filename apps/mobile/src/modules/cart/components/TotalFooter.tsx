import { useTranslation } from "@luxkontor/i18n";
import { Icon, Text, XStack } from "@luxkontor/ui";
import Info from "lucide-react-native/icons/info";
import type { PropsWithChildren } from "react";

/** The footer does not scroll, so larger text would leave no room for the lines. */
const MAX_FONT_SCALE = 1.4;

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
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap={12}>
        <Text color="text-muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t("cart.grossTotal")}
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatMoney(grossCents)}
        </Text>
      </XStack>
      {disabledReason !== null && (
        <XStack gap={8} aria-live="polite">
          <Icon icon={Info} color="warning" size={16} />
          <Text variant="caption" color="warning" flex={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {disabledReason}
          </Text>
        </XStack>
      )}
      {children}
    </>
  );
}
