import { useTranslation } from "@luxkontor/i18n";
import { CardSegment, Heading, Text, XStack } from "@luxkontor/ui";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { type ReactNode, useMemo } from "react";

import { formatLoad, type RoomGroup } from "../lib/roomGroups";

interface RoomListProps<Item> extends Omit<FlashListProps<unknown>, "data" | "renderItem"> {
  rooms: RoomGroup<Item>[];
  showsPrices: boolean;
  renderItem: (item: Item) => ReactNode;
  /** Shown after a room's subtotal. */
  renderRoomAction?: (group: RoomGroup<Item>) => ReactNode;
}

/** An entry without an item is the room's heading. */
interface ListEntry<Item> {
  group: RoomGroup<Item>;
  item?: Item;
}

/** A virtualized list with a heading and a card for each room. */
export function RoomList<Item extends { id: string }>(props: RoomListProps<Item>) {
  const { rooms, showsPrices, renderItem, renderRoomAction, ...listProps } = props;
  const translator = useTranslation();
  const { t, formatMoney } = translator;
  const entries = useMemo(
    () => rooms.flatMap<ListEntry<Item>>((group) => [{ group }, ...group.items.map((item) => ({ group, item }))]),
    [rooms],
  );

  function renderEntry({ group, item }: ListEntry<Item>) {
    if (item) {
      return (
        <CardSegment isFirst={item === group.items[0]} isLast={item === group.items.at(-1)}>
          {renderItem(item)}
        </CardSegment>
      );
    }
    const load = group.loadWatts > 0 && formatLoad(group.loadWatts, translator);
    return (
      <XStack minHeight={44} marginTop={group === rooms[0] ? 0 : 4}>
        <XStack flex={1} flexWrap="wrap" justifyContent="space-between" columnGap={12} paddingVertical={6}>
          <Heading flexShrink={1}>
            {group.room ?? t(rooms.length > 1 ? "projects.noRoom" : "projects.allItems")}
          </Heading>
          <Text variant="caption">
            {[load, showsPrices && formatMoney(group.netCents)].filter(Boolean).join(" · ")}
          </Text>
        </XStack>
        {renderRoomAction?.(group)}
      </XStack>
    );
  }

  return (
    <FlashList<ListEntry<Item>>
      {...listProps}
      data={entries}
      keyExtractor={({ group, item }) => item?.id ?? `room/${group.room ?? ""}`}
      getItemType={({ item }) => (item ? "item" : "heading")}
      renderItem={({ item: entry }) => renderEntry(entry)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
    />
  );
}
