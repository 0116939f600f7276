import { useTranslation } from "@luxkontor/i18n";
import { useShowToast } from "@luxkontor/ui";
import { useMutation, type UseMutationOptions, type UseMutationResult } from "@tanstack/react-query";

import type { DataContext } from "./DataContext";
import { getErrorMessageKey } from "./errorMessages";
import { useDataContext } from "./useRuntime";

/**
 * Runs a user's action for the current owner. A failure appears as a toast unless options replaces onError.
 * A caller that shows the result's error itself passes `onError: undefined`.
 */
export function useDataMutation<Result, Input = void>(
  runAction: (context: DataContext, input: Input) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Input>, "mutationFn">,
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const context = useDataContext();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (input) => runAction(context, input),
    onError: (error) => showToast({ message: t(getErrorMessageKey(error)) }),
    ...options,
  });
}
