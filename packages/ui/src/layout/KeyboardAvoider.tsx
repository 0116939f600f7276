import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView } from "react-native";

import { ConsumedInset } from "./ConsumedInset";
import { useIsKeyboardVisible } from "./useIsKeyboardVisible";

/** Shrinks its children to the area above the keyboard. Edge-to-edge Android does not resize the window. */
export function KeyboardAvoider({ children }: PropsWithChildren) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ConsumedInset edge={isKeyboardVisible ? "bottom" : null}>{children}</ConsumedInset>
    </KeyboardAvoidingView>
  );
}
