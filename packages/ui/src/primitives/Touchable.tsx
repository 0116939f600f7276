import type { ReactNode } from "react";
import { Pressable, type PressableProps, type ViewStyle } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  style?: ViewStyle;
  children: ReactNode;
}

function getOpacity(isDisabled: boolean, isPressed: boolean): number {
  if (isDisabled) return 0.45;
  return isPressed ? 0.6 : 1;
}

/** The base of every control: a role, and visible pressed and disabled states. */
export function Touchable({ role = "button", style, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [{ opacity: getOpacity(props.disabled ?? false, pressed) }, style]}
      {...props}
    />
  );
}
