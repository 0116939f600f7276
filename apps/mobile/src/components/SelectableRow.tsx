import { Touchable, YStack } from "@luxkontor/ui";
import type { PropsWithChildren } from "react";

export interface SelectableRowProps {
  onPress: () => void;
  /** Highlights the row whose details a tablet shows beside the list. */
  isSelected?: boolean;
}

/** Is opaque, so that it covers a swipe action behind it. */
export function SelectableRow({ onPress, isSelected, children }: PropsWithChildren<SelectableRowProps>) {
  return (
    <Touchable onPress={onPress}>
      <YStack
        gap={8}
        paddingHorizontal={14}
        paddingVertical={12}
        backgroundColor={isSelected ? "accent-surface" : "surface"}
      >
        {children}
      </YStack>
    </Touchable>
  );
}
