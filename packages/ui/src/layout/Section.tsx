import type { PropsWithChildren, ReactNode } from "react";

import { XStack, YStack } from "../primitives/Stacks";
import { Heading } from "../primitives/Heading";

export function Section({ title, trailing, children }: PropsWithChildren<{ title: string; trailing?: ReactNode }>) {
  return (
    <YStack>
      <XStack gap={12} minHeight={40}>
        <Heading flex={1}>{title}</Heading>
        {trailing}
      </XStack>
      <YStack gap={12}>{children}</YStack>
    </YStack>
  );
}
