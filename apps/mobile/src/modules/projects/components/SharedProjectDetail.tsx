import { useTranslation } from "@luxkontor/i18n";
import { Badge, Heading, MAX_CONTENT_WIDTH, Notice, Screen, Text, Touchable, XStack, YStack } from "@luxkontor/ui";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useMemo } from "react";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { addToCart } from "../../cart/data/cartEdits";
import { TotalsCard } from "../../pricing/components/TotalsCard";
import { parseMoney } from "../../pricing/lib/money";
import { calculateTotals } from "../../pricing/lib/priceRules";
import { ProductThumbnail } from "../../products/components/ProductThumbnail";
import { describeAttributes, getLocalizedName } from "../../products/lib/variantTexts";
import type { SharedProject } from "../hooks/useSharedProject";
import { groupByRoom } from "../lib/roomGroups";
import { MoveToCartButton } from "./MoveToCartButton";
import { NoticeAction } from "./NoticeAction";
import { RoomList } from "./RoomList";

const COLUMN_STYLE = { alignSelf: "center", width: "100%", maxWidth: MAX_CONTENT_WIDTH } as const;

function PriceRow({ unitCents, quantity }: { unitCents: number; quantity: number }) {
  const { t, formatMoney } = useTranslation();
  return (
    <XStack flexWrap="wrap" alignSelf="stretch" justifyContent="space-between" columnGap={12} marginTop={4}>
      <Text variant="caption">{t("common.unitPrice", { price: formatMoney(unitCents) })}</Text>
      <Text variant="strong">{formatMoney(unitCents * quantity)}</Text>
    </XStack>
  );
}

function SharedItemRow({ item }: { item: SharedProject["items"][number] }) {
  const translator = useTranslation();
  const { t, formatNumber, language } = translator;
  const navigation = useAppNavigation();
  const { articleNo, quantity, unitPriceSnapshot } = item;
  const attributes = describeAttributes(item.attributes, translator);
  return (
    <Touchable onPress={() => navigation.push("Product", { articleNo, quantity })}>
      <XStack alignItems="flex-start" gap={12} paddingHorizontal={14} paddingVertical={12}>
        <ProductThumbnail url={item.thumbnailUrl} size={56} />
        <YStack flex={1} alignItems="flex-start">
          <Text variant="strong">{`${formatNumber(quantity)} × ${getLocalizedName(item, language)}`}</Text>
          <Text variant="code">{articleNo}</Text>
          {attributes !== "" && <Text variant="caption">{attributes}</Text>}
          {!item.active && <Badge tone="danger" label={t("products.discontinued")} />}
          {unitPriceSnapshot ? <PriceRow unitCents={parseMoney(unitPriceSnapshot)} quantity={quantity} /> : null}
        </YStack>
      </XStack>
    </Touchable>
  );
}

function HiddenPricesNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  return (
    <Notice icon={EyeOff} message={t("projects.pricesHidden")}>
      {!user && (
        <NoticeAction
          label={t("common.signIn")}
          onPress={() => navigation.navigate("SignIn", { reason: "sharedProject" })}
        />
      )}
    </Notice>
  );
}

export function SharedProjectDetail({ project }: { project: SharedProject }) {
  const { t, formatDayAndTime } = useTranslation();
  const { items, totals } = project;
  const rooms = useMemo(
    () =>
      groupByRoom(
        items.map((item, index) => ({ ...item, id: String(index) })),
        ({ wattage, unitPriceSnapshot }) => ({ wattage, unitCents: parseMoney(unitPriceSnapshot ?? "0.00") }),
      ),
    [items],
  );
  const address = [project.clientName, project.site].filter(Boolean).join("\n");
  const origin = [project.companyName, t("projects.updatedAt", { time: formatDayAndTime(project.updatedAt) })];

  const cartLines = items.map(({ variantId, quantity }) => ({ variantId, quantity }));
  const cartButton = (
    <MoveToCartButton
      moveItems={(context) => addToCart(context, cartLines)}
      style={{ ...COLUMN_STYLE, maxWidth: MAX_CONTENT_WIDTH - 32 }}
    />
  );
  return (
    <Screen footer={items.length > 0 && cartButton}>
      <RoomList
        style={COLUMN_STYLE}
        rooms={rooms}
        showsPrices={Boolean(totals)}
        renderItem={(item) => <SharedItemRow item={item} />}
        ListHeaderComponent={
          <YStack gap={8} paddingVertical={8}>
            <Heading variant="subtitle">{project.name}</Heading>
            {address !== "" && <Text>{address}</Text>}
            <Text variant="caption">{origin.filter(Boolean).join(" · ")}</Text>
            {!totals && <HiddenPricesNotice />}
          </YStack>
        }
        ListEmptyComponent={<Notice message={t("projects.noItemsTitle")} />}
        ListFooterComponent={
          <YStack paddingTop={16}>
            {totals && <TotalsCard totals={calculateTotals([parseMoney(totals.net)], totals.vatRate)} />}
          </YStack>
        }
      />
    </Screen>
  );
}
