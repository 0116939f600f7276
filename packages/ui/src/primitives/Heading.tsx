import type { GetProps } from "@tamagui/core";

import { Text } from "./Text";

/** A Text that screen readers announce as a heading. */
export function Heading({ variant = "heading", ...props }: GetProps<typeof Text>) {
  return <Text variant={variant} role="heading" aria-level={variant === "title" ? 1 : 2} {...props} />;
}
