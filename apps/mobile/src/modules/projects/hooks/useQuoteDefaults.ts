import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { type QuoteDefaults, readQuoteDefaults } from "../data/quoteDefaults";

export function useQuoteDefaults(): UseQueryResult<QuoteDefaults> {
  const company = useCurrentUser()?.company;
  return useLocalQuery({ key: ["quoteDefaults", company], topics: ["projects"], readData: readQuoteDefaults });
}
