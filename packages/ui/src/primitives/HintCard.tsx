import type { PropsWithChildren } from "react";

import { type Tone, TONE_COLORS } from "../theme/colors";
import { Card } from "./Card";
import { Icon, type IconSource } from "./Icon";
import { XStack, YStack } from "./Stacks";
import { Text } from "./Text";

interface HintCardProps {
  icon: IconSource;
  title: string;
  message: string;
  tone?: Tone;
  /** Puts the actions beside the text. */
  isWide?: boolean;
}

/** The counterpart of EmptyState for one section of a screen. Its children are the next actions. */
export function HintCard(props: PropsWithChildren<HintCardProps>) {
  const { icon, title, message, tone = "accent", isWide, children } = props;
  const { color, background } = TONE_COLORS[tone];
  return (
    <Card flexDirection={isWide ? "row" : "column"} gap={12}>
      <XStack flex={isWide ? 1 : undefined} alignItems="flex-start" gap={12}>
        <YStack padding={12} borderRadius="control" backgroundColor={background}>
          <Icon icon={icon} color={color} size={24} />
        </YStack>
        <YStack flex={1} gap={2}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{message}</Text>
        </YStack>
      </XStack>
      {children}
    </Card>
  );
}
