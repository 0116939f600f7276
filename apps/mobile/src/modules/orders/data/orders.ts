import type { Schemas } from "@luxkontor/api-client";

import { insertRows } from "../../../database/insertRows";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { restoreDeliveryTexts } from "../../cart/data/deliveryDetails";
import { joinIndexWords, listIndexWords, parseSearchTerms } from "../../products/lib/searchText";
import { isCancelledUnpaid } from "../lib/paymentState";

export type Order = Schemas["OrderResponse"];
export type OrderStatus = Schemas["OrderStatus"];

export interface OrderFilter {
  status?: OrderStatus;
  /** Words that must all occur in the number, the reference or a line. */
  searchText?: string;
  limit: number;
}

const parseOrderRow = (row: { json: string }): Order => JSON.parse(row.json) as Order;

function createSearchText({ number, reference, lines }: Order): string {
  const texts = [number, reference, ...lines.flatMap((line) => [line.articleNo, line.name])];
  return joinIndexWords(listIndexWords(texts.join(";")));
}

/** The server returns the lines of an unpaid order to the cart. This returns its reference and note, once. */
async function restoreTextsOfUnpaidOrders(transaction: SqlConnection, ownerId: string, orders: Order[]): Promise<void> {
  const sql = "SELECT 1 FROM orders WHERE owner_id = ? AND id = ? AND status = 'pending_payment'";
  for (const order of orders.filter((order) => order.userId === ownerId && isCancelledUnpaid(order))) {
    const wasPending = (await transaction.selectRows(sql, [ownerId, order.id])).length > 0;
    if (wasPending) await restoreDeliveryTexts(transaction, ownerId, order);
  }
}

/** Stores orders. A copy that is older than the stored one is ignored, so responses can arrive in any order. */
export async function storeOrders(transaction: SqlConnection, ownerId: string, orders: Order[]): Promise<void> {
  await restoreTextsOfUnpaidOrders(transaction, ownerId, orders);
  const rows = orders.map((order) => ({
    owner_id: ownerId,
    id: order.id,
    company_id: order.companyId,
    status: order.status,
    created_at: order.createdAt,
    change_number: order.changeNumber,
    search_text: createSearchText(order),
    json: JSON.stringify(order),
  }));
  const onConflict = `
    DO UPDATE SET status = excluded.status, change_number = excluded.change_number,
                  search_text = excluded.search_text, json = excluded.json
    WHERE excluded.change_number > change_number`;
  await insertRows(transaction, "orders", rows, onConflict);
}

export async function readOrder({ database, ownerId }: DataContext, orderId: string): Promise<Order | null> {
  const sql = "SELECT json FROM orders WHERE owner_id = ? AND id = ?";
  const [row] = await database.selectRows<{ json: string }>(sql, [ownerId, orderId]);
  return row ? parseOrderRow(row) : null;
}

/** Returns the matching orders, newest first. */
export async function readOrders({ database, ownerId }: DataContext, filter: OrderFilter): Promise<Order[]> {
  // Without its leading space, a short term also matches within a word: "17" finds LK-2027-00017.
  const words = parseSearchTerms(filter.searchText ?? "").map((term) => term.trim());
  const rows = await database.selectRows<{ json: string }>(
    `SELECT json FROM orders WHERE owner_id = ? AND status = coalesce(?, status)
     ${"AND instr(search_text, ?) ".repeat(words.length)} ORDER BY created_at DESC LIMIT ?`,
    [ownerId, filter.status ?? null, ...words, filter.limit],
  );
  return rows.map(parseOrderRow);
}
