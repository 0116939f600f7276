import { useTranslation } from "@luxkontor/i18n";
import { FONT_FAMILIES, IconButton, Input, XStack } from "@luxkontor/ui";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useState } from "react";

import { MAX_QUANTITY } from "../lib/limits";

/** How long an entered quantity is shown in place of `value`, which follows only after it has been saved. */
const PENDING_DURATION_MS = 1000;

interface QuantityStepperProps {
  value: number;
  /** Receives an integer from 1 to MAX_QUANTITY, also for each typed digit. */
  onChange: (quantity: number) => void;
}

/** In a recycled list row, give it the item's ID as key. */
export function QuantityStepper({ value, onChange }: QuantityStepperProps) {
  const { t } = useTranslation();
  const [pendingQuantity, setPendingQuantity] = useState<number | null>(null);
  const [isCleared, setIsCleared] = useState(false);
  const quantity = pendingQuantity ?? value;

  useEffect(() => {
    if (pendingQuantity === null) return;
    const timer = setTimeout(() => setPendingQuantity(null), PENDING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [pendingQuantity]);
  if (pendingQuantity === value) setPendingQuantity(null);

  function changeQuantity(newQuantity: number): void {
    setIsCleared(newQuantity === 0);
    if (newQuantity === 0) return;
    setPendingQuantity(newQuantity);
    onChange(newQuantity);
  }

  return (
    <XStack borderRadius="control" backgroundColor="surface-muted">
      <IconButton
        icon={Minus}
        label={t("common.decreaseQuantity")}
        disabled={quantity <= 1}
        onPress={() => changeQuantity(quantity - 1)}
      />
      <Input
        aria-label={t("common.quantity")}
        value={isCleared ? "" : String(quantity)}
        onChangeText={(text) => {
          if (/^\d*$/.test(text)) changeQuantity(Math.min(Number(text), MAX_QUANTITY));
        }}
        onBlur={() => setIsCleared(false)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxLength={String(MAX_QUANTITY).length}
        maxFontSizeMultiplier={1.2}
        style={{ width: 48, marginHorizontal: -6, textAlign: "center", fontFamily: FONT_FAMILIES.semibold }}
      />
      <IconButton
        icon={Plus}
        label={t("common.increaseQuantity")}
        disabled={quantity >= MAX_QUANTITY}
        onPress={() => changeQuantity(quantity + 1)}
      />
    </XStack>
  );
}
