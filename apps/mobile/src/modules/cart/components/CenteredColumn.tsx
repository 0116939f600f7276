import { MAX_CONTENT_WIDTH, YStack } from "@luxkontor/ui";
import type { PropsWithChildren } from "react";

/** Gives a list the width that ScrollContent has on a tablet. */
export function CenteredColumn({ children }: PropsWithChildren) {
  return (
    <YStack flex={1} alignSelf="center" width="100%" maxWidth={MAX_CONTENT_WIDTH}>
      {children}
    </YStack>
  );
}
