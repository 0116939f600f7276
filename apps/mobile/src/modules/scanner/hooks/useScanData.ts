import type { UseQueryResult } from "@tanstack/react-query";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { readRecentScans, type RecentScan } from "../data/recentScans";
import { type BatchLine, type BatchTarget, readBatch, type ScanBatch, setBatchQuantities } from "../data/scanBatch";
import { type CodeSuggestion, suggestCodes } from "../data/suggestCodes";

export function useScanBatch(target: BatchTarget): UseQueryResult<ScanBatch> {
  return useLocalQuery({
    key: ["scanBatch", target],
    topics: ["scans", "catalog", "prices"],
    readData: ({ database, ownerId }) => readBatch(database, ownerId, target),
  });
}

export function useSetBatchQuantities(target: BatchTarget): (lines: BatchLine[]) => void {
  return useDataMutation((context, lines: BatchLine[]) => setBatchQuantities(context, target, lines)).mutate;
}

export function useRecentScans(): UseQueryResult<RecentScan[]> {
  return useLocalQuery({ key: ["recentScans"], topics: ["scans", "catalog", "prices"], readData: readRecentScans });
}

export function useCodeSuggestions(text: string): CodeSuggestion[] {
  const { data = [] } = useLocalQuery({
    key: ["codeSuggestions", text],
    topics: ["catalog", "prices"],
    readData: (context) => suggestCodes(context, text),
    keepPreviousData: true,
  });
  return data;
}
