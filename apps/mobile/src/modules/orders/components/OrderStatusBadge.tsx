import { useTranslation } from "@luxkontor/i18n";
import { Badge } from "@luxkontor/ui";

import type { OrderStatus } from "../data/orders";
import { STATUS_APPEARANCE } from "./statusAppearance";

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_APPEARANCE[status].tone} label={t(`orders.status_${status}`)} />;
}
