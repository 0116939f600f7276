import { defineStoredValue } from "../../../database/storedValue";
import type { DataContext } from "../../../runtime/DataContext";

/** The options that the next export starts with. */
export interface QuoteDefaults {
  /** list shows today's list prices, and so no discount. */
  prices: "project" | "list";
  /** The letterhead. Its first line is the company. */
  sender: string;
}

const storedDefaults = defineStoredValue<QuoteDefaults & { companyId: string | null }>("projects.quoteDefaults");

/** A letterhead survives sign-in and approval, but not a move away from the company for which it was typed. */
export async function readQuoteDefaults({ database, ownerId, user }: DataContext): Promise<QuoteDefaults> {
  const companyName = user?.company?.name ?? "";
  const defaults = await storedDefaults.readValue(database, ownerId);
  if (!defaults) return { prices: "project", sender: companyName };

  const { prices, sender, companyId } = defaults;
  if (companyId === null) return { prices, sender: sender || companyName };
  return { prices, sender: companyId === user?.companyId ? sender : companyName };
}

export function saveQuoteDefaults(context: DataContext, { prices, sender }: QuoteDefaults): Promise<void> {
  const defaults = { prices, sender, companyId: context.user?.companyId ?? null };
  return context.writeData(["projects"], (transaction) =>
    storedDefaults.writeValue(transaction, context.ownerId, defaults),
  );
}
