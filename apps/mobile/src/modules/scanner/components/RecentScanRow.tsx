import { capitalizeText, useTranslation } from "@luxkontor/i18n";
import { Badge, Icon, Text, Touchable, XStack, YStack } from "@luxkontor/ui";
import Barcode from "lucide-react-native/icons/barcode";

import { ProductThumbnail } from "../../products/components/ProductThumbnail";
import { getLocalizedName } from "../../products/lib/variantTexts";
import type { RecentScan } from "../data/recentScans";
import { formatScanText } from "../lib/scanText";

const STATUS_TONES = { foundLater: "success", pending: "warning", unknown: "neutral" } as const;

export function RecentScanRow({ scan, onPress }: { scan: RecentScan; onPress: () => void }) {
  const { t, language, formatDayAndTime, formatMoney } = useTranslation();
  const { match, status } = scan;
  return (
    <Touchable onPress={onPress}>
      <XStack gap={12} paddingHorizontal={14} paddingVertical={10}>
        {match ? (
          <ProductThumbnail url={match.variant.thumbnailUrl} size={48} />
        ) : (
          <YStack padding={13} borderRadius={10} backgroundColor="surface-muted">
            <Icon icon={Barcode} color="text-muted" />
          </YStack>
        )}
        <YStack flex={1} gap={2}>
          {match ? (
            <>
              <Text variant="strong">{getLocalizedName(match.variant, language)}</Text>
              <XStack flexWrap="wrap" justifyContent="space-between" columnGap={8}>
                <Text variant="code">{match.variant.articleNo}</Text>
                {match.variant.isActive && <Text variant="label">{formatMoney(match.variant.price.unitCents)}</Text>}
              </XStack>
            </>
          ) : (
            <Text fontFamily="mono" numberOfLines={1}>
              {formatScanText(scan.text)}
            </Text>
          )}
          <XStack flexWrap="wrap" justifyContent="space-between" columnGap={8} rowGap={4}>
            <Text variant="caption">{capitalizeText(formatDayAndTime(scan.scannedAt))}</Text>
            {match && match.quantity > 1 && (
              <Badge tone="info" label={t("scanner.carton", { quantity: match.quantity })} />
            )}
            {match && !match.variant.isActive && <Badge tone="danger" label={t("products.discontinued")} />}
            {status !== "found" && <Badge tone={STATUS_TONES[status]} label={t(`scanner.status_${status}`)} />}
          </XStack>
        </YStack>
      </XStack>
    </Touchable>
  );
}
