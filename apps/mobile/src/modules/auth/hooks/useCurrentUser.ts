import type { User } from "../../../runtime/DataContext";
import { useDataContext } from "../../../runtime/useRuntime";

/** Returns the signed-in user, or null for a guest. */
export function useCurrentUser(): User | null {
  return useDataContext().user;
}
