import type { UseMutationResult } from "@tanstack/react-query";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useRuntime } from "../../../runtime/useRuntime";
import { signIn } from "../data/signIn";

/** Opens the sign-in page. The result is false when the user closes it. */
export function useSignIn(): UseMutationResult<boolean, Error, void> {
  const runtime = useRuntime();
  return useDataMutation(() => signIn(runtime));
}
