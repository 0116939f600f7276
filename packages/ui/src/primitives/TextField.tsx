import { InputFrame, type InputFrameProps } from "./InputFrame";
import { YStack } from "./Stacks";
import { Text } from "./Text";

export interface TextFieldProps extends Omit<InputFrameProps, "isInvalid"> {
  label: string;
  error?: string;
  hint?: string;
}

export function TextField({ label, error, hint, style, ...props }: TextFieldProps) {
  return (
    <YStack gap={6}>
      <Text variant="label">{label}</Text>
      <InputFrame
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        // iOS scrolls the caret of a multiline field above the keyboard only if the field itself cannot scroll.
        scrollEnabled={props.multiline ? false : undefined}
        style={[props.multiline && { minHeight: 96, paddingVertical: 12, textAlignVertical: "top" }, style]}
        {...props}
      />
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </YStack>
  );
}
