import type { UseMutationResult } from "@tanstack/react-query";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useRuntime } from "../../../runtime/useRuntime";
import { type AuthPage, signIn } from "../data/signIn";

export function useSignIn(page?: AuthPage): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useDataMutation(() => signIn(runtime, page));
}
