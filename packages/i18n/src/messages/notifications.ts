import type { Messages } from "../language";

export const notifications = {
  title: { de: "Mitteilungen", en: "Notifications" },
  kind_order_status: { de: "Bestellstatus", en: "Order status" },
  kind_price_update: { de: "Preisänderungen", en: "Price changes" },
  kind_news: { de: "Neuigkeiten", en: "News" },

  allowPermission: { de: "Mitteilungen erlauben", en: "Allow notifications" },
  permissionBenefit: {
    de: "Sie erfahren, wenn Ihre Bestellung bestätigt oder versendet wird.",
    en: "You are told when your order is confirmed or shipped.",
  },
  permissionGranted: { de: "Mitteilungen sind erlaubt", en: "Notifications are allowed" },
  permissionDenied: { de: "Mitteilungen sind blockiert", en: "Notifications are blocked" },
  permissionDeniedHint: {
    de: "Sie können sie in den Systemeinstellungen erlauben.",
    en: "You can allow them in the system settings.",
  },
} satisfies Messages;
