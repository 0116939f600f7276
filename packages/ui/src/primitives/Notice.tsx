import { type PropsWithChildren, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { type Tone, TONE_COLORS } from "../theme/colors";
import { Icon, type IconSource } from "./Icon";
import { XStack, YStack } from "./Stacks";
import { Text } from "./Text";

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconSource;
}

/** An inline banner. Its children, such as a button, follow the message. */
export function Notice({ message, title, tone = "neutral", icon, children }: PropsWithChildren<NoticeProps>) {
  const { color, background } = TONE_COLORS[tone];

  useEffect(() => {
    // Only Android has live regions.
    if (tone === "danger" && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message, tone]);

  return (
    <XStack alignItems="flex-start" gap={10} padding={12} borderRadius="control" backgroundColor={background}>
      {icon && <Icon icon={icon} color={color} size={20} />}
      <YStack flex={1} gap={2} aria-live="polite">
        {title ? (
          <Text fontFamily="semibold" fontSize={14} lineHeight="20px" color={color}>
            {title}
          </Text>
        ) : null}
        <Text fontSize={14} lineHeight="20px" color={color}>
          {message}
        </Text>
        {children}
      </YStack>
    </XStack>
  );
}
