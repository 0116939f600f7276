import { useTranslation } from "@luxkontor/i18n";
import { COLORS, DarkTheme, IconButton, ScreenModal, Text, XStack } from "@luxkontor/ui";
import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { useServices } from "../../../../runtime/useRuntime";
import type { GalleryItem } from "./GalleryImage";

interface ImageViewerProps {
  items: GalleryItem[];
  initialIndex: number;
  onClose: () => void;
}

function FullSizeImage({ item: { url, thumbnailUrl } }: { item: GalleryItem }) {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  const size = fitContainer(aspectRatio, useWindowDimensions());
  const shownUrl = hasFailed ? thumbnailUrl : url;

  if (!shownUrl) return <Text color="text-muted">{t("catalog.imageOffline")}</Text>;
  return (
    <Image
      source={apiUrl + shownUrl}
      accessibilityLabel={t("catalog.productImage")}
      contentFit="contain"
      cachePolicy="disk"
      // Zooming needs the full resolution.
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setHasFailed(true)}
      style={size}
    />
  );
}

function ViewerContent({ items, initialIndex, onClose }: ImageViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.dark.background }}>
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={items}
        initialIndex={initialIndex}
        windowSize={3}
        renderItem={(item) => <FullSizeImage item={item} />}
        onIndexChange={setCurrentIndex}
        onSwipe={(direction) => direction === "down" && onClose()}
      />
      <XStack position="absolute" top={insets.top + 12} right={insets.right + 16}>
        <IconButton variant="circle" icon={X} label={t("common.close")} onPress={onClose} />
      </XStack>
      {items.length > 1 && (
        <XStack
          position="absolute"
          bottom={insets.bottom + 16}
          alignSelf="center"
          gap={4}
          borderRadius="pill"
          backgroundColor="surface-muted"
        >
          <IconButton
            icon={ChevronLeft}
            label={t("catalog.previousImage")}
            disabled={currentIndex === 0}
            onPress={() => galleryRef.current?.setIndex(currentIndex - 1)}
          />
          <Text variant="control" aria-live="polite">{`${currentIndex + 1} / ${items.length}`}</Text>
          <IconButton
            icon={ChevronRight}
            label={t("catalog.nextImage")}
            disabled={currentIndex === items.length - 1}
            onPress={() => galleryRef.current?.setIndex(currentIndex + 1)}
          />
        </XStack>
      )}
    </GestureHandlerRootView>
  );
}

/** A full-screen gallery with pinch and double-tap zoom. */
export function ImageViewer(props: ImageViewerProps) {
  const { t } = useTranslation();
  return (
    <ScreenModal animationType="fade" label={t("catalog.productImage")} onClose={props.onClose}>
      <DarkTheme>
        <ViewerContent {...props} />
      </DarkTheme>
    </ScreenModal>
  );
}
