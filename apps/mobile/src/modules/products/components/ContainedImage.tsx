import { COLORS } from "@luxkontor/ui";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { useServices } from "../../../runtime/useRuntime";

/** At this scale, about one pixel at the edge of the image fills half of the frame. */
const EDGE_SCALE = 200;
const ASPECT_RATIO_TOLERANCE = 0.01;

/** Shows through a transparent image. The inset keeps it out of the antialiased corners of a dark one. */
const BACKDROP_STYLE: ViewStyle = { flex: 1, margin: 1, borderRadius: 14, backgroundColor: COLORS.light.surface };

type Edge = "left" | "right" | "top" | "bottom";

interface ContainedImageProps {
  /** Relative to the API's address. */
  url: string;
  /** The parent's width divided by its height. */
  frameAspectRatio: number;
}

function listUncoveredEdges(imageAspectRatio: number, frameAspectRatio: number): Edge[] {
  if (Math.abs(imageAspectRatio - frameAspectRatio) < ASPECT_RATIO_TOLERANCE) return [];
  return imageAspectRatio < frameAspectRatio ? ["left", "right"] : ["top", "bottom"];
}

function StretchedEdge({ source, edge }: { source: string; edge: Edge }) {
  const isHorizontal = edge === "left" || edge === "right";
  const size: ViewStyle = isHorizontal ? { width: "50%", height: "100%" } : { width: "100%", height: "50%" };
  const transform = [isHorizontal ? { scaleX: EDGE_SCALE } : { scaleY: EDGE_SCALE }];
  return (
    <View style={{ position: "absolute", [edge]: 0, overflow: "hidden", ...size }}>
      <View style={{ flex: 1, transform, transformOrigin: edge }}>
        <Image source={source} alt="" contentFit="fill" cachePolicy="memory-disk" style={StyleSheet.absoluteFill} />
      </View>
    </View>
  );
}

/**
 * Shows a whole image in its parent, and continues the image's edges into the remaining area, so that any backdrop
 * fills the frame. It is transparent until the image has loaded, and opaque afterwards.
 */
export function ContainedImage({ url, frameAspectRatio }: ContainedImageProps) {
  const source = useServices().apiUrl + url;
  // A recycled list row keeps this state, so it records the image that it belongs to.
  const [loadedImage, setLoadedImage] = useState<{ url: string; aspectRatio: number }>();
  const isLoaded = loadedImage?.url === url;
  const edges = isLoaded ? listUncoveredEdges(loadedImage.aspectRatio, frameAspectRatio) : [];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {isLoaded && <View style={BACKDROP_STYLE} />}
      {edges.map((edge) => (
        <StretchedEdge key={edge} source={source} edge={edge} />
      ))}
      <Image
        source={source}
        alt=""
        recyclingKey={url}
        contentFit="contain"
        cachePolicy="memory-disk"
        onLoad={(event) => setLoadedImage({ url, aspectRatio: event.source.width / event.source.height })}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
