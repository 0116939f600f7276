import { XStack, YStack } from "./Stacks";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  surface: { track: "surface-muted", thumb: "surface", selectedText: "text", text: "text-muted" },
  overlay: { track: "scrim", thumb: "text", selectedText: "background", text: "text" },
} as const;

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** overlay is for use on top of an image. */
  variant?: keyof typeof VARIANTS;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { options, value, onChange, variant = "surface" } = props;
  const colors = VARIANTS[variant];
  return (
    <XStack role="tablist" paddingHorizontal={4} borderRadius="control" backgroundColor={colors.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={{ flexGrow: 1, flexShrink: 1, paddingVertical: 4 }}
          >
            <YStack
              justifyContent="center"
              minHeight={40}
              paddingHorizontal={12}
              borderRadius={9}
              backgroundColor={isSelected ? colors.thumb : "transparent"}
            >
              <Text
                variant="control"
                color={isSelected ? colors.selectedText : colors.text}
                textAlign="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </YStack>
          </Touchable>
        );
      })}
    </XStack>
  );
}
