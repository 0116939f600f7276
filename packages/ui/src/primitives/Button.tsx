import { ActivityIndicator, type ViewStyle } from "react-native";

import { useColors } from "../theme/ThemeProvider";
import { Icon, type IconSource } from "./Icon";
import { XStack } from "./Stacks";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "accent", color: "on-accent", padding: 16 },
  secondary: { background: "surface-muted", color: "text", padding: 16 },
  danger: { background: "danger-surface", color: "danger", padding: 16 },
  link: { background: "transparent", color: "accent-text", padding: 0 },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Halves the horizontal padding, for a row of several controls. */
  isCompact?: boolean;
  style?: ViewStyle;
  "aria-label"?: string;
}

export function Button(buttonProps: ButtonProps) {
  const { label, onPress, variant = "primary", icon, disabled, isLoading, isCompact, ...props } = buttonProps;
  const { background, color, padding } = VARIANTS[variant];
  const colors = useColors();
  return (
    <Touchable onPress={() => onPress()} disabled={disabled || isLoading} aria-busy={isLoading} {...props}>
      <XStack
        flexGrow={1}
        justifyContent="center"
        gap={8}
        minWidth="touch"
        minHeight="touch"
        paddingHorizontal={isCompact ? padding / 2 : padding}
        paddingVertical={2}
        borderRadius="control"
        backgroundColor={background}
      >
        {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
        {icon && !isLoading && <Icon icon={icon} color={color} size={20} />}
        <Text variant="strong" color={color} textAlign="center" flexShrink={1}>
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
