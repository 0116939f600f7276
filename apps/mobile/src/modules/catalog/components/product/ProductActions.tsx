import { useTranslation } from "@luxkontor/i18n";
import { Button, Icon, Text, XStack } from "@luxkontor/ui";
import Package from "lucide-react-native/icons/package";
import { useEffect, useState } from "react";

import type { ProjectTarget } from "../../../../navigation/routes";
import { useAddToCart } from "../../../cart/hooks/useAddToCart";
import { QuantityStepper } from "../../../pricing/components/QuantityStepper";

/** On a narrow screen, the primary button wraps into a row of its own. */
const PRIMARY_BUTTON_STYLE = { flexGrow: 1, maxWidth: "100%" } as const;

interface ProductActionsProps {
  variantId: string;
  /** The quantity of a scanned carton. */
  cartonQuantity?: number;
  target?: ProjectTarget;
}

export function ProductActions({ variantId, cartonQuantity }: ProductActionsProps) {
  const { t } = useTranslation();
  const addToCart = useAddToCart();
  const [quantity, setQuantity] = useState(cartonQuantity ?? 1);
  const lines = [{ variantId, quantity }];

  useEffect(() => {
    if (cartonQuantity !== undefined) setQuantity(cartonQuantity);
  }, [cartonQuantity]);

  return (
    <>
      {cartonQuantity !== undefined && (
        <XStack gap={6}>
          <Icon icon={Package} color="text-muted" size={16} />
          <Text variant="caption" flex={1}>
            {t("catalog.cartonQuantity", { quantity: cartonQuantity })}
          </Text>
        </XStack>
      )}
      <XStack flexWrap="wrap" justifyContent="space-between" gap={8}>
        <QuantityStepper value={quantity} onChange={setQuantity} />
        <Button label={t("catalog.addToCart")} onPress={() => addToCart.mutate(lines)} style={PRIMARY_BUTTON_STYLE} />
      </XStack>
    </>
  );
}
