import { styled } from "@tamagui/core";
import { Children, isValidElement, type PropsWithChildren } from "react";

import { YStack } from "./Stacks";

export const Card = styled(YStack, {
  padding: 14,
  borderWidth: 1,
  borderColor: "border",
  borderRadius: "card",
  backgroundColor: "surface",
  overflow: "hidden",
});

/** One row of a card. A virtualized list wraps each item in it, so that the items look like one card. */
export function CardSegment({ isFirst, isLast, children }: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const topRadius = isFirst ? "card" : 0;
  const bottomRadius = isLast ? "card" : 0;
  return (
    <YStack
      borderWidth={1}
      borderTopWidth={isFirst ? 1 : 0}
      borderColor="border"
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
      backgroundColor="surface"
      overflow="hidden"
    >
      {children}
    </YStack>
  );
}

/** A card whose children are rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <YStack>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </YStack>
  );
}
