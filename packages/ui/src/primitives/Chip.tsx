import { Icon, type IconSource } from "./Icon";
import { XStack } from "./Stacks";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox" | "button";
  /** Shown after the label. */
  icon?: IconSource;
  disabled?: boolean;
}

export function Chip({ label, isSelected = false, onPress, role = "radio", icon, disabled }: ChipProps) {
  const color = isSelected ? "background" : "text";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      // The padding extends the touch target to 48 points.
      style={{ paddingVertical: 4 }}
    >
      <XStack
        gap={6}
        minHeight={40}
        paddingHorizontal={16}
        borderWidth={1}
        borderColor={isSelected ? "text" : "border"}
        borderRadius="pill"
        backgroundColor={isSelected ? "text" : "surface"}
      >
        <Text variant="control" color={color}>
          {label}
        </Text>
        {icon && <Icon icon={icon} color={color} size={16} />}
      </XStack>
    </Touchable>
  );
}
