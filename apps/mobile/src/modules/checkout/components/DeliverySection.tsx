import { useTranslation } from "@luxkontor/i18n";
import { Button, Section } from "@luxkontor/ui";
import { useState } from "react";

import { DeliveryForm } from "../../cart/components/DeliveryForm";
import type { Delivery } from "../../cart/hooks/useDelivery";
import { OrderFacts } from "../../orders/components/OrderFacts";

export function DeliverySection({ delivery: { address, reference, note } }: { delivery: Delivery }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing || !address) {
    return (
      <Section title={t("cart.delivery")}>
        <DeliveryForm />
      </Section>
    );
  }
  return (
    <Section
      title={t("cart.delivery")}
      trailing={<Button variant="link" label={t("checkout.changeDelivery")} onPress={() => setIsEditing(true)} />}
    >
      <OrderFacts order={{ address, reference, note }} />
    </Section>
  );
}
