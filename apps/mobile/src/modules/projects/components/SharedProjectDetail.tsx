import { useTranslation } from "@luxkontor/i18n";
import { Badge, Button, Heading, Notice, Screen, Text, Touchable, XStack, YStack } from "@luxkontor/ui";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useMemo } from "react";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { useAddToCart } from "../../cart/hooks/useAddToCart";
import { LineAmount } from "../../pricing/components/LineAmount";
import { TotalsCard } from "../../pricing/components/TotalsCard";
import { parseMoney } from "../../pricing/lib/money";
import { calculateTotals } from "../../pricing/lib/priceRules";
import { ProductThumbnail } from "../../products/components/ProductThumbnail";
import { describeAttributes, getLocalizedName } from "../../products/lib/variantTexts";
import type { SharedProject } from "../hooks/useSharedProject";
import { groupByRoom } from "../lib/roomGroups";
import { NoticeAction } from "./NoticeAction";
import { RoomList } from "./RoomList";

function SharedItemRow({ item }: { item: SharedProject["items"][number] }) {
  const translator = useTranslation();
  const { t, formatNumber, language } = translator;
  const navigation = useAppNavigation();
  const { articleNo, quantity, unitPriceSnapshot } = item;
  const attributes = describeAttributes(item.attributes, translator);
  return (
    <Touchable onPress={() => navigation.push("Product", { articleNo, quantity })}>
      <XStack flexWrap="wrap" columnGap={12} paddingHorizontal={14} paddingVertical={12}>
        <ProductThumbnail url={item.thumbnailUrl} size={56} />
        <YStack flex={1} alignItems="flex-start" minWidth={150}>
          <Text variant="strong">{`${formatNumber(quantity)} × ${getLocalizedName(item, language)}`}</Text>
          <Text variant="code">{articleNo}</Text>
          {attributes !== "" && <Text variant="caption">{attributes}</Text>}
          {!item.active && <Badge tone="danger" label={t("products.discontinued")} />}
        </YStack>
        {unitPriceSnapshot ? (
          <YStack marginLeft="auto">
            <LineAmount unitCents={parseMoney(unitPriceSnapshot)} quantity={quantity} />
          </YStack>
        ) : null}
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
  const addToCart = useAddToCart();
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

  const cartButton = (
    <Button label={t("projects.moveToCart")} disabled={addToCart.isPending} onPress={() => addToCart.mutate(items)} />
  );
  return (
    <Screen footer={items.length > 0 && cartButton}>
      <RoomList
        rooms={rooms}
        showsPrices={Boolean(totals)}
        renderItem={(item) => <SharedItemRow item={item} />}
        ListHeaderComponent={
          <YStack gap={4} paddingVertical={8}>
            <Heading variant="subtitle">{project.name}</Heading>
            {address !== "" && <Text>{address}</Text>}
            <Text variant="caption">{origin.filter(Boolean).join(" · ")}</Text>
          </YStack>
        }
        ListEmptyComponent={<Notice message={t("projects.noItemsTitle")} />}
        ListFooterComponent={
          <YStack paddingTop={16}>
            {totals ? (
              <TotalsCard totals={calculateTotals([parseMoney(totals.net)], totals.vatRate)} />
            ) : (
              <HiddenPricesNotice />
            )}
          </YStack>
        }
      />
    </Screen>
  );
}
