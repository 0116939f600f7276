import type { PropsWithChildren } from "react";

import { Icon, type IconSource } from "./Icon";
import { YStack } from "./Stacks";
import { Heading } from "./Heading";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
}

/** Fills the free space of its parent. Its children are the next actions. */
export function EmptyState({ icon, title, message, children }: PropsWithChildren<EmptyStateProps>) {
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" paddingHorizontal={16} paddingVertical={24}>
      <YStack alignItems="center" gap={8} width="100%" maxWidth={320}>
        <YStack padding={18} marginBottom={8} borderRadius={22} backgroundColor="accent-surface">
          <Icon icon={icon} color="accent-text" size={32} />
        </YStack>
        <Heading textAlign="center">{title}</Heading>
        <Text color="text-muted" textAlign="center">
          {message}
        </Text>
        <YStack alignSelf="stretch" gap={8} marginTop={12}>
          {children}
        </YStack>
      </YStack>
    </YStack>
  );
}
