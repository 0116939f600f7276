import type { LucideIcon } from "lucide-react-native";

import type { ColorName } from "../theme/colors";
import { useColors } from "../theme/ThemeProvider";

export type IconSource = LucideIcon;

interface IconProps {
  icon: IconSource;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Source, color = "text", size = 22 }: IconProps) {
  return <Source color={useColors()[color]} size={size} strokeWidth={1.8} style={{ flexShrink: 0 }} aria-hidden />;
}
