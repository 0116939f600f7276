import { CardSegment } from "@luxkontor/ui";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";

interface CardListProps<Item> extends Omit<FlashListProps<Item>, "data" | "renderItem"> {
  ref?: Ref<FlashListRef<Item>>;
  items: Item[];
  renderRow: (item: Item, index: number) => ReactNode;
}

/** A virtualized list whose rows form one card. Rows are recycled, so they must not keep state of their item. */
export function CardList<Item>({ items, renderRow, ...props }: CardListProps<Item>) {
  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item, index)}
        </CardSegment>
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      {...props}
    />
  );
}
