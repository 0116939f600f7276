import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { XStack, YStack } from "../primitives/Stacks";

const TABLET_MIN_WIDTH = 768;
const MAX_LIST_WIDTH = 400;

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}

/** Shows list and detail on a tablet, and only the list on a phone. The list keeps its state on rotation. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const isTablet = useIsTablet();
  return (
    <XStack flex={1} alignItems="stretch">
      <YStack width={isTablet ? "44%" : "100%"} maxWidth={isTablet ? MAX_LIST_WIDTH : "100%"}>
        {list}
      </YStack>
      {isTablet && (
        <YStack flex={1} borderLeftWidth={1} borderColor="border" backgroundColor="background">
          {detail}
        </YStack>
      )}
    </XStack>
  );
}
