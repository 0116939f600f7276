import { Icon, YStack } from "@luxkontor/ui";
import LampCeiling from "lucide-react-native/icons/lamp-ceiling";

import { ContainedImage } from "./ContainedImage";

interface ProductThumbnailProps {
  /** Relative to the API's address. */
  url: string | null | undefined;
  size: number;
}

export function ProductThumbnail({ url, size }: ProductThumbnailProps) {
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
      {url ? <ContainedImage url={url} frameAspectRatio={1} /> : null}
    </YStack>
  );
}
