import { ActivityIndicator, type ViewStyle } from "react-native";

import { RADII, TOUCH_SIZE } from "../theme/tamaguiConfig";
import { useColors } from "../theme/ThemeProvider";
import { Icon, type IconSource } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "accent", color: "on-accent", padding: 16 },
  secondary: { background: "surface-muted", color: "text", padding: 16 },
  danger: { background: "danger-surface", color: "danger", padding: 16 },
  link: { background: undefined, color: "accent-text", padding: 0 },
} as const;

// The Touchable itself has this style. Unlike CSS, Yoga would grow a child with flexGrow to the height of the screen.
const BUTTON_STYLE: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
  gap: 8,
  minWidth: TOUCH_SIZE,
  minHeight: TOUCH_SIZE,
  paddingVertical: 2,
  borderRadius: RADII.control,
};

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
  const { label, onPress, variant = "primary", icon, disabled, isLoading, isCompact, style, ...props } = buttonProps;
  const { background, color, padding } = VARIANTS[variant];
  const colors = useColors();
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={{
        ...BUTTON_STYLE,
        paddingHorizontal: isCompact ? padding / 2 : padding,
        backgroundColor: background && colors[background],
        ...style,
      }}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={20} />}
      <Text variant="strong" color={color} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </Touchable>
  );
}
