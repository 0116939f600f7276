import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { type ProjectHistory, readProjectHistory } from "../data/readProjectHistory";

export function useProjectHistory(projectId: string, eventLimit: number): UseQueryResult<ProjectHistory> {
  return useLocalQuery({
    key: ["projectHistory", projectId, eventLimit],
    topics: ["projects", "projectEvents", "catalog"],
    readData: (context) => readProjectHistory(context, projectId, eventLimit),
    keepPreviousData: true,
  });
}
