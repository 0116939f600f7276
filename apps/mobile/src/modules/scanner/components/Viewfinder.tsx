import { XStack, YStack } from "@luxkontor/ui";
import type { PropsWithChildren, ReactNode } from "react";
import { type LayoutChangeEvent, View } from "react-native";

import type { Point } from "../../../platform/camera/CameraService";

const TOP_PADDING = 16;
/** The row of controls and its distance from the frame. */
const CONTROLS_HEIGHT = 68;

const AREA_STYLE = {
  alignItems: "center",
  justifyContent: "center",
  paddingTop: TOP_PADDING,
  paddingHorizontal: 16,
} as const;
// The large flexShrink makes the viewfinder give way first, so that the panel below scrolls only as a last resort.
const PORTRAIT_STYLE = { flexBasis: "62%", flexShrink: 1000, minHeight: 150 } as const;
const LANDSCAPE_STYLE = { flex: 1, minWidth: 304 } as const;

const CORNERS = [
  { top: 0, left: 0, borderTopWidth: 4, borderLeftWidth: 4, borderTopLeftRadius: 16 },
  { top: 0, right: 0, borderTopWidth: 4, borderRightWidth: 4, borderTopRightRadius: 16 },
  { bottom: 0, left: 0, borderBottomWidth: 4, borderLeftWidth: 4, borderBottomLeftRadius: 16 },
  { bottom: 0, right: 0, borderBottomWidth: 4, borderRightWidth: 4, borderBottomRightRadius: 16 },
];

interface ViewfinderProps {
  isLandscape: boolean;
  /** Shown inside the frame. */
  status: ReactNode;
  /** Receives the centre of the frame in the coordinates of the parent. */
  onCenterChange: (center: Point) => void;
}

/** The aiming frame, with children in a row below it. */
export function Viewfinder({ isLandscape, status, onCenterChange, children }: PropsWithChildren<ViewfinderProps>) {
  function reportCenter({ nativeEvent }: LayoutChangeEvent): void {
    const { x, y, width, height } = nativeEvent.layout;
    onCenterChange({ x: x + width / 2, y: y + (TOP_PADDING + height - CONTROLS_HEIGHT) / 2 });
  }

  return (
    <View
      testID="viewfinder"
      style={[AREA_STYLE, isLandscape ? LANDSCAPE_STYLE : PORTRAIT_STYLE]}
      onLayout={reportCenter}
    >
      <YStack flexShrink={1} alignItems="center" justifyContent="center" width="86%" maxWidth={400} height={220}>
        {CORNERS.map((corner, index) => (
          <YStack key={index} position="absolute" width={32} height={32} borderColor="accent" {...corner} />
        ))}
        {status}
      </YStack>
      <XStack alignItems="flex-end" justifyContent="space-between" width="100%" maxWidth={400} height={CONTROLS_HEIGHT}>
        {children}
      </XStack>
    </View>
  );
}
