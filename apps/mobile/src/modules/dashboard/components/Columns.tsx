import { XStack, YStack } from "@luxkontor/ui";
import { Children, isValidElement, type PropsWithChildren } from "react";
import { useWindowDimensions } from "react-native";

/** Puts its children in columns of equal width, and wraps those that do not fit. minWidth grows with the font size. */
export function Columns({ minWidth, children }: PropsWithChildren<{ minWidth: number }>) {
  const { fontScale } = useWindowDimensions();
  const columns = Children.toArray(children).filter(isValidElement);
  return (
    <XStack flexWrap="wrap" alignItems="stretch" columnGap={24} rowGap={12}>
      {columns.map((column) => (
        <YStack key={column.key} flexGrow={1} flexShrink={1} flexBasis={minWidth * fontScale}>
          {column}
        </YStack>
      ))}
    </XStack>
  );
}
