import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { readCartLines } from "../data/cartLines";

export function useCartLineCount(): number {
  const countQuery = useLocalQuery({
    key: ["cartLineCount"],
    topics: ["cart"],
    readData: async ({ database, ownerId }) => (await readCartLines(database, ownerId)).length,
  });
  return countQuery.data ?? 0;
}
