import { Icon, YStack } from "@luxkontor/ui";
import { Image } from "expo-image";
import LampCeiling from "lucide-react-native/icons/lamp-ceiling";
import { StyleSheet } from "react-native";

import { useServices } from "../../../runtime/useRuntime";

interface ProductThumbnailProps {
  /** Relative to the API's address. */
  url: string | null | undefined;
  size: number;
}

export function ProductThumbnail({ url, size }: ProductThumbnailProps) {
  const { apiUrl } = useServices();
  return (
    <YStack
      aria-hidden
      alignItems="center"
      justifyContent="center"
      width={size}
      height={size}
      borderRadius={Math.min(size / 5, 12)}
      backgroundColor="surface-muted"
      overflow="hidden"
    >
      <Icon icon={LampCeiling} color="text-muted" size={size / 2.5} />
      {url ? (
        <Image
          source={apiUrl + url}
          recyclingKey={url}
          contentFit="contain"
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </YStack>
  );
}
