import { useTranslation } from "@luxkontor/i18n";
import { IconButton } from "@luxkontor/ui";
import Share from "lucide-react-native/icons/share";

import { useDataMutation } from "../../../../runtime/useDataMutation";
import type { PricedVariant } from "../../../products/data/pricedVariants";
import { getLocalizedName } from "../../../products/lib/variantTexts";

export function ShareProductButton({ variant }: { variant: PricedVariant }) {
  const { t, language } = useTranslation();
  const sharing = useDataMutation(({ services: { apiUrl, links } }) =>
    links.shareText(`${getLocalizedName(variant, language)}\n${apiUrl}/p/${encodeURIComponent(variant.articleNo)}`),
  );
  return <IconButton icon={Share} label={t("catalog.shareProduct")} onPress={sharing.mutate} />;
}
