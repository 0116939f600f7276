import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { type ProjectSummary, readProjectSummaries } from "../data/projectRows";
import { type ProjectView, readProjectView } from "../data/readProjectView";

/** Returns the most recently changed project first, and archived projects last. */
export function useProjects({ limit }: { limit?: number } = {}): UseQueryResult<ProjectSummary[]> {
  return useLocalQuery({
    key: ["projects", limit],
    topics: ["projects"],
    readData: ({ database, ownerId }) => readProjectSummaries(database, ownerId, limit),
  });
}

/** The data is null when projectId is null or the project does not exist. */
export function useProject(projectId: string | null): UseQueryResult<ProjectView | null> {
  return useLocalQuery({
    key: ["project", projectId],
    topics: ["projects", "catalog", "prices"],
    readData: async (context) => (projectId === null ? null : readProjectView(context, projectId)),
  });
}
