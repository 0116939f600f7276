import { Icon, YStack } from "@luxkontor/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";
import LampCeiling from "lucide-react-native/icons/lamp-ceiling";

import { useIsOnline } from "../../../../runtime/useRuntime";
import { ContainedImage } from "../../../products/components/ContainedImage";

export interface GalleryItem {
  url: string;
  /** Visible until the image at url has loaded, and therefore also when that image is not cached offline. */
  thumbnailUrl: string | null;
}

export function GalleryImage({ item, width, height }: { item: GalleryItem; width: number; height: number }) {
  const isOnline = useIsOnline();
  return (
    <YStack aria-hidden alignItems="center" justifyContent="center" width={width} height={height}>
      <Icon icon={isOnline ? LampCeiling : CloudOff} color="text-muted" size={48} />
      {item.thumbnailUrl ? <ContainedImage url={item.thumbnailUrl} frameAspectRatio={width / height} /> : null}
      {/* The key repeats a failed download after a reconnect. */}
      <ContainedImage key={String(isOnline)} url={item.url} frameAspectRatio={width / height} />
    </YStack>
  );
}
