import type { ColorName } from "../theme/colors";
import { CountBadge } from "./Badge";
import { Icon, type IconSource } from "./Icon";
import { YStack } from "./Stacks";
import { Touchable } from "./Touchable";

const VARIANTS = {
  plain: {},
  circle: { backgroundColor: "surface", borderWidth: 1, borderColor: "border", borderRadius: "pill" },
  square: { backgroundColor: "surface", borderWidth: 1, borderColor: "border", borderRadius: "control" },
} as const;

interface IconButtonProps {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = "plain", color, badgeCount, disabled }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled}>
      <YStack width="touch" height="touch" alignItems="center" justifyContent="center" {...VARIANTS[variant]}>
        <Icon icon={icon} color={color} />
        <CountBadge count={badgeCount ?? 0} offset={variant === "plain" ? 2 : -3} />
      </YStack>
    </Touchable>
  );
}
