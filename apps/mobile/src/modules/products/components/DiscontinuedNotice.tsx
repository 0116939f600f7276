import { useTranslation } from "@luxkontor/i18n";
import { Card, Icon, Notice, Text, Touchable, YStack } from "@luxkontor/ui";
import Ban from "lucide-react-native/icons/ban";
import ChevronRight from "lucide-react-native/icons/chevron-right";

import type { PricedVariant } from "../data/pricedVariants";
import { useSuccessor } from "../hooks/useSuccessor";
import { VariantSummary } from "./VariantSummary";

interface DiscontinuedNoticeProps {
  variant: PricedVariant;
  onSelectSuccessor: (successor: PricedVariant) => void;
}

export function DiscontinuedNotice({ variant, onSelectSuccessor }: DiscontinuedNoticeProps) {
  const { t } = useTranslation();
  const successor = useSuccessor(variant);
  return (
    <YStack gap={12}>
      <Notice tone="danger" icon={Ban} title={t("products.discontinued")} message={t("products.discontinuedMessage")} />
      {successor && (
        <Touchable onPress={() => onSelectSuccessor(successor)}>
          <Card gap={8}>
            <Text variant="label" color="accent-text">
              {t("products.successor")}
            </Text>
            <VariantSummary variant={successor} trailing={<Icon icon={ChevronRight} color="text-muted" size={20} />} />
          </Card>
        </Touchable>
      )}
    </YStack>
  );
}
