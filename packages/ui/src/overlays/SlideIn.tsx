import { type PropsWithChildren, useEffect, useState } from "react";
import { Animated, Easing, type ViewStyle } from "react-native";

const DURATION_MS = 200;

interface SlideInProps {
  /** The vertical start offset in points; negative values start above. */
  offset: number;
  style?: ViewStyle;
}

export function SlideIn({ offset, style, children }: PropsWithChildren<SlideInProps>) {
  const [translateY] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    const easing = Easing.bezier(0.2, 0.8, 0.2, 1);
    const animation = Animated.timing(translateY, { toValue: 0, duration: DURATION_MS, easing, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}
