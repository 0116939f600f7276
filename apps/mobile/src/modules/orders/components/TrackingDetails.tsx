import type { Schemas } from "@luxkontor/api-client";
import { useTranslation } from "@luxkontor/i18n";
import { Text, Touchable } from "@luxkontor/ui";

import { useDataMutation } from "../../../runtime/useDataMutation";

export function TrackingDetails({ tracking }: { tracking: Schemas["Tracking"] }) {
  const { t } = useTranslation();
  const openPage = useDataMutation(({ services }, url: string) => services.browser.openPage(url));
  const { carrier, trackingNumber, trackingUrl } = tracking;
  const shipment = [carrier, trackingNumber].filter(Boolean).join(" · ");
  const shipmentText = shipment !== "" && (
    <Text variant="caption" userSelect={trackingUrl ? "none" : "text"}>
      {shipment}
    </Text>
  );

  if (!trackingUrl) return shipmentText;
  return (
    <Touchable
      role="link"
      onPress={() => openPage.mutate(trackingUrl)}
      style={{ minHeight: 48, marginBottom: -10, gap: 2 }}
    >
      {shipmentText}
      <Text variant="label" color="accent-text">
        {t("orders.trackShipment")}
      </Text>
    </Touchable>
  );
}
