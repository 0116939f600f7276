import { useTranslation } from "@luxkontor/i18n";
import { Icon, ListRow, useColors } from "@luxkontor/ui";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import { ActivityIndicator } from "react-native";

import { useDataMutation } from "../../../../runtime/useDataMutation";
import { useLocalQuery } from "../../../../runtime/useLocalQuery";
import { useIsOnline } from "../../../../runtime/useRuntime";
import { useTrackEvent } from "../../../analytics/hooks/useTrackEvent";
import type { PricedVariant } from "../../../products/data/pricedVariants";
import { getLocalizedName } from "../../../products/lib/variantTexts";
import { isDatasheetCached, openDatasheet } from "../../data/datasheets";

export function DatasheetRow({ url, variant }: { url: string; variant: PricedVariant }) {
  const { t, language } = useTranslation();
  const trackEvent = useTrackEvent();
  const colors = useColors();
  const isOnline = useIsOnline();
  const cacheQuery = useLocalQuery({
    key: ["isDatasheetCached", url],
    topics: [],
    readData: (context) => isDatasheetCached(context, url),
  });
  const opening = useDataMutation(openDatasheet, {
    onSuccess: () => trackEvent("datasheet_opened", { productId: variant.productId }),
    onSettled: () => cacheQuery.refetch(),
  });
  const rowProps = { icon: FileText, title: t("catalog.datasheet") };
  const openFile = (): void => opening.mutate({ url, title: getLocalizedName(variant, language) });

  if (cacheQuery.data) return <ListRow {...rowProps} description={t("catalog.datasheetCached")} onPress={openFile} />;
  if (!isOnline) return <ListRow {...rowProps} color="text-muted" description={t("catalog.datasheetOffline")} />;
  if (opening.isPending) {
    return (
      <ListRow {...rowProps} trailing={<ActivityIndicator color={colors.text} aria-label={t("common.loading")} />} />
    );
  }
  return <ListRow {...rowProps} trailing={<Icon icon={Download} color="text-muted" size={20} />} onPress={openFile} />;
}
