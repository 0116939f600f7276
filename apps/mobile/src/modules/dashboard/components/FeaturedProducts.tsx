import { useTranslation } from "@luxkontor/i18n";
import { Section, Text, Touchable, YStack } from "@luxkontor/ui";
import { ScrollView } from "react-native";

import { useAppNavigation, useOpenTab } from "../../../navigation/useAppNavigation";
import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { ProductThumbnail } from "../../products/components/ProductThumbnail";
import type { PricedVariant } from "../../products/data/pricedVariants";
import { getLocalizedName } from "../../products/lib/variantTexts";
import { readFeaturedVariants } from "../data/featuredVariants";
import { ShowAllButton } from "./ShowAllButton";

const PRODUCT_COUNT = 10;
const TILE_WIDTH = 124;

function ProductTile({ variant }: { variant: PricedVariant }) {
  const { t, formatMoney, language } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate("Product", { articleNo: variant.articleNo })}>
      <YStack width={TILE_WIDTH}>
        <ProductThumbnail url={variant.thumbnailUrl} size={TILE_WIDTH} />
        <Text variant="label" marginTop={8} numberOfLines={3} maxFontSizeMultiplier={1.4}>
          {getLocalizedName(variant, language)}
        </Text>
        <Text variant="caption">{t("dashboard.netPrice", { price: formatMoney(variant.price.unitCents) })}</Text>
      </YStack>
    </Touchable>
  );
}

/** A row of products that scrolls to the edges of the screen, which are screenMargin away. */
export function FeaturedProducts({ screenMargin }: { screenMargin: number }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { data: variants = [] } = useLocalQuery({
    key: ["featuredVariants"],
    topics: ["catalog", "prices"],
    readData: (context) => readFeaturedVariants(context, PRODUCT_COUNT),
  });

  if (variants.length === 0) return null;
  return (
    <Section
      title={t("dashboard.featuredTitle")}
      trailing={<ShowAllButton label={t("dashboard.allProducts")} onPress={() => openTab("Catalog")} />}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -screenMargin }}
        contentContainerStyle={{ gap: 12, paddingHorizontal: screenMargin }}
      >
        {variants.map((variant) => (
          <ProductTile key={variant.id} variant={variant} />
        ))}
      </ScrollView>
    </Section>
  );
}
