import { type PropsWithChildren, use, useEffect, useId, useState } from "react";
import { View, type ViewStyle } from "react-native";

import { ScreenFocusContext } from "../overlays/ScreenModal";
import { useToastState } from "../overlays/ToastProvider";

/** Wraps a footer or a tab bar. While its screen is focused, toasts appear above it. */
export function BottomBar({ style, children }: PropsWithChildren<{ style?: ViewStyle }>) {
  const id = useId();
  const isScreenFocused = use(ScreenFocusContext);
  const { setBottomBars } = useToastState();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isScreenFocused || height === 0) return;
    setBottomBars((bars) => [...bars, { id, height }]);
    return () => setBottomBars((bars) => bars.filter((bar) => bar.id !== id));
  }, [height, id, isScreenFocused, setBottomBars]);

  return (
    <View style={style} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
}
