import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";

import type { ColorName } from "../theme/colors";
import { Icon, type IconSource } from "./Icon";
import { XStack, YStack } from "./Stacks";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconSource;
  color?: ColorName;
  /** Defaults to a chevron when the row can be pressed; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Marks the row whose detail a tablet shows. */
  isSelected?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, description, icon, color = "text", onPress, disabled, isSelected } = props;
  const { trailing = onPress && <Icon icon={ChevronRight} color="text-muted" size={20} /> } = props;
  const content = (
    <XStack
      gap={12}
      minHeight={52}
      paddingHorizontal={14}
      paddingVertical={10}
      backgroundColor={isSelected ? "accent-surface" : "transparent"}
    >
      {icon && <Icon icon={icon} color={color} />}
      <YStack flex={1}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </YStack>
      {trailing}
    </XStack>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={() => onPress()} disabled={disabled}>
      {content}
    </Touchable>
  );
}
