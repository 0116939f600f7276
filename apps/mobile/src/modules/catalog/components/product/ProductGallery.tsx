import { useTranslation } from "@luxkontor/i18n";
import { DarkTheme, Icon, Touchable, useIsTablet, XStack, YStack } from "@luxkontor/ui";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { GalleryImage } from "./GalleryImage";
import { ImageViewer } from "./ImageViewer";

/** The gallery's share of the window height, which leaves room for the price and the variant picker. */
const HEIGHT_FRACTIONS = { phone: 0.28, tablet: 0.32 };
const MIN_HEIGHT = 160;

function GalleryOverlay({ imageCount, currentIndex }: { imageCount: number; currentIndex: number }) {
  return (
    <DarkTheme>
      <XStack position="absolute" left={10} right={10} bottom={10} justifyContent="space-between" pointerEvents="none">
        <XStack gap={5} padding={7} borderRadius="pill" backgroundColor="scrim" opacity={imageCount > 1 ? 1 : 0}>
          {Array.from({ length: imageCount }, (_, index) => (
            <YStack
              key={index}
              width={index === currentIndex ? 14 : 6}
              height={6}
              borderRadius="pill"
              backgroundColor={index === currentIndex ? "text" : "text-muted"}
            />
          ))}
        </XStack>
        <YStack padding={8} borderRadius="pill" backgroundColor="scrim">
          <Icon icon={Maximize2} size={16} />
        </YStack>
      </XStack>
    </DarkTheme>
  );
}

export function ProductGallery({ imageUrls, thumbnailUrl }: { imageUrls: string[]; thumbnailUrl: string | null }) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const heightFraction = HEIGHT_FRACTIONS[useIsTablet() ? "tablet" : "phone"];
  const height = Math.max(MIN_HEIGHT, Math.round(windowSize.height * heightFraction));
  const [width, setWidth] = useState(windowSize.width);
  const [currentIndex, setCurrentIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const items = imageUrls.map((url, index) => ({ url, thumbnailUrl: index === 0 ? thumbnailUrl : null }));

  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <YStack height={height} borderRadius="card" backgroundColor="surface-muted" overflow="hidden">
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={(event) => setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        >
          {items.map((item, index) => (
            <Touchable
              key={index}
              aria-label={t("catalog.enlargeImage", { position: index + 1, imageCount: items.length })}
              onPress={() => setViewerIndex(index)}
              style={{ width, height }}
            >
              {Math.abs(index - currentIndex) <= 1 && <GalleryImage item={item} width={width} height={height} />}
            </Touchable>
          ))}
        </ScrollView>
        <GalleryOverlay imageCount={items.length} currentIndex={currentIndex} />
      </YStack>
      {viewerIndex !== null && (
        <ImageViewer items={items} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}
