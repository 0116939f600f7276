import { type Tone, TONE_COLORS } from "../theme/colors";
import { YStack } from "./Stacks";
import { Text } from "./Text";

const MAX_SHOWN_COUNT = 99;

export function Badge({ label, tone = "neutral" }: { label: string; tone?: Tone }) {
  const { color, background } = TONE_COLORS[tone];
  return (
    <YStack paddingHorizontal={8} paddingVertical={2} borderRadius="badge" backgroundColor={background}>
      <Text variant="label" fontSize={12} color={color}>
        {label}
      </Text>
    </YStack>
  );
}

/** A counter at the top right corner of its parent, whose label has to include the count. Hidden at 0. */
export function CountBadge({ count, offset = -3 }: { count: number; offset?: number }) {
  if (count === 0) return null;
  return (
    <YStack
      position="absolute"
      top={offset}
      right={offset}
      minWidth={18}
      paddingHorizontal={4}
      borderRadius="pill"
      backgroundColor="text"
    >
      <Text variant="label" fontSize={11} color="background" textAlign="center" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </YStack>
  );
}
