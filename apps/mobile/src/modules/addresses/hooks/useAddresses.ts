import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { type Address, readAddresses } from "../data/addresses";

export function useAddresses(): UseQueryResult<Address[]> {
  return useLocalQuery({ key: ["addresses"], topics: ["addresses"], readData: readAddresses });
}
