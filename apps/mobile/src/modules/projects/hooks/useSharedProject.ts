import { isApiError, readBody, type Schemas } from "@luxkontor/api-client";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDataContext } from "../../../runtime/useRuntime";

export type SharedProject = Schemas["SharedProjectResponse"];

/** The data is null for an unknown or revoked link. Nothing is stored, so a revocation takes effect at once. */
export function useSharedProject(token: string): UseQueryResult<SharedProject | null> {
  const { api, ownerId, user } = useDataContext();
  return useQuery({
    queryKey: [ownerId, "sharedProject", token, user?.companyId],
    queryFn: () =>
      readBody(api.GET("/shared-projects/{token}", { params: { path: { token } } })).catch((error: unknown) => {
        if (isApiError(error) && error.code === "not_found") return null;
        throw error;
      }),
    staleTime: 0,
    gcTime: 0,
  });
}
