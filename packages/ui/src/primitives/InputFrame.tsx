import { type ReactNode, useState } from "react";

import { Input, type InputProps } from "./Input";
import { XStack } from "./Stacks";

export interface InputFrameProps extends InputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** An Input inside a border that shows its focus and its validity. */
export function InputFrame({ leading, trailing, isInvalid, onFocus, onBlur, style, ...props }: InputFrameProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? "text" : "border";
  return (
    <XStack
      paddingLeft={leading ? 14 : 0}
      borderWidth={1}
      borderColor={isInvalid ? "danger" : validBorderColor}
      borderRadius="control"
      backgroundColor="surface"
    >
      {leading}
      <Input
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[{ flex: 1, paddingLeft: leading ? 10 : 14, paddingRight: trailing ? 0 : 14 }, style]}
        {...props}
      />
      {trailing}
    </XStack>
  );
}
