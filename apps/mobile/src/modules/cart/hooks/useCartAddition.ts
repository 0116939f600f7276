import type { UseMutationResult } from "@tanstack/react-query";

import type { DataContext } from "../../../runtime/DataContext";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { useServices } from "../../../runtime/useRuntime";
import { useTrackEvent } from "../../analytics/hooks/useTrackEvent";
import type { CartAddition } from "../data/cartEdits";

/** Runs an action that adds lines to the cart, with haptic feedback and a usage event. onAdded shows the result. */
export function useCartAddition<Input = void>(
  addLines: (context: DataContext, input: Input) => Promise<CartAddition>,
  onAdded?: (addition: CartAddition, input: Input) => void,
): UseMutationResult<CartAddition, Error, Input> {
  const { haptics } = useServices();
  const trackEvent = useTrackEvent();
  return useDataMutation(addLines, {
    onSuccess(addition, input) {
      const { added, overLimit } = addition;
      const [line] = added;
      haptics.playFeedback(added.length > 0 && overLimit.length === 0 ? "success" : "error");
      if (added.length > 1) trackEvent("cart_line_added", { lineCount: added.length });
      else if (line) trackEvent("cart_line_added", { variantId: line.variantId, quantity: line.quantity });
      onAdded?.(addition, input);
    },
  });
}
