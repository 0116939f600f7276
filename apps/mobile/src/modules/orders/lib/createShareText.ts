import type { Translator } from "@luxkontor/i18n";

import { formatAddress } from "../../addresses/lib/formatAddress";
import type { Order } from "../data/orders";

/** Describes the delivery. It goes to site staff and clients, so it holds neither prices nor the payment link. */
export function createShareText(order: Order, { t, formatDate, formatNumber }: Translator): string {
  const { number, reference, status, address, tracking, lines, createdAt } = order;
  const paragraphs = [
    [`${t("orders.order")} ${number} · ${formatDate(createdAt)}`, reference, t(`orders.status_${status}`)],
    lines.map((line) => `${formatNumber(line.quantity)} × ${line.articleNo} ${line.name}`),
    [
      `${t("cart.address")}: ${address.label}, ${formatAddress(address)}`,
      tracking?.carrier,
      tracking?.trackingNumber,
      tracking?.trackingUrl,
    ],
  ];
  return paragraphs.map((texts) => texts.filter(Boolean).join("\n")).join("\n\n");
}
