import type { Translator } from "@luxkontor/i18n";

export interface RoomGroup<Item> {
  room: string | null;
  items: Item[];
  netCents: number;
  /** The connected load. An item without a wattage adds nothing. */
  loadWatts: number;
}

/** Groups items in the order in which their rooms first appear. Items without a room come last. */
export function groupByRoom<Item extends { room: string | null; quantity: number }>(
  items: Item[],
  getUnitValues: (item: Item) => { wattage: number | null | undefined; unitCents: number },
): RoomGroup<Item>[] {
  const groups = new Map<string | null, RoomGroup<Item>>();
  for (const item of items) {
    const { wattage, unitCents } = getUnitValues(item);
    const group = groups.get(item.room) ?? { room: item.room, items: [], netCents: 0, loadWatts: 0 };
    group.items.push(item);
    group.netCents += unitCents * item.quantity;
    group.loadWatts += (wattage ?? 0) * item.quantity;
    groups.set(item.room, group);
  }
  return [...groups.values()].sort((left, right) => Number(left.room === null) - Number(right.room === null));
}

export function formatLoad(loadWatts: number, { formatNumber }: Translator): string {
  return `${formatNumber(loadWatts)}\u00a0W`;
}

export function sumLoadWatts(rooms: RoomGroup<unknown>[]): number {
  return rooms.reduce((sum, room) => sum + room.loadWatts, 0);
}
