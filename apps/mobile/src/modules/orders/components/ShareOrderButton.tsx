import { useTranslation } from "@luxkontor/i18n";
import { IconButton } from "@luxkontor/ui";
import Share from "lucide-react-native/icons/share";

import { useDataMutation } from "../../../runtime/useDataMutation";
import type { Order } from "../data/orders";
import { createShareText } from "../lib/createShareText";

export function ShareOrderButton({ order }: { order: Order }) {
  const translator = useTranslation();
  const shareOrder = useDataMutation(({ services }) => services.links.shareText(createShareText(order, translator)));
  return <IconButton icon={Share} label={translator.t("common.share")} onPress={shareOrder.mutate} />;
}
