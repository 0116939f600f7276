import type { Schemas } from "@luxkontor/api-client";
import { useTranslation } from "@luxkontor/i18n";
import { ListCard, RadioRow, Section, YStack } from "@luxkontor/ui";

import { PAYMENT_ICONS } from "../../orders/components/OrderFacts";
import type { PaymentRestrictions } from "../hooks/usePaymentRestrictions";

const PAYMENT_METHODS = ["invoice", "online"] as const;

interface PaymentOptionsProps {
  value: Schemas["PaymentMethod"];
  restrictions: PaymentRestrictions;
  onChange: (payment: Schemas["PaymentMethod"]) => void;
}

export function PaymentOptions({ value, restrictions, onChange }: PaymentOptionsProps) {
  const { t } = useTranslation();
  return (
    <Section title={t("orders.payment")}>
      <YStack role="radiogroup">
        <ListCard>
          {PAYMENT_METHODS.map((method) => (
            <RadioRow
              key={method}
              icon={PAYMENT_ICONS[method]}
              title={t(`checkout.method_${method}`)}
              description={t(restrictions[method] ?? `checkout.methodHint_${method}`)}
              disabled={restrictions[method] !== null}
              isChecked={method === value}
              onPress={() => onChange(method)}
            />
          ))}
        </ListCard>
      </YStack>
    </Section>
  );
}
