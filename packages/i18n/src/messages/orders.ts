import type { Messages } from "../language";

export const orders = {
  title: { de: "Bestellungen", en: "Orders" },
  order: { de: "Bestellung", en: "Order" },
  orderOfDate: { de: "Bestellung vom {{date}}", en: "Order of {{date}}" },
  searchPlaceholder: { de: "Nummer, Referenz oder Artikel", en: "Number, reference or article" },
  status_pending_payment: { de: "Zahlung offen", en: "Payment pending" },
  status_received: { de: "Eingegangen", en: "Received" },
  status_confirmed: { de: "Bestätigt", en: "Confirmed" },
  status_shipped: { de: "Versendet", en: "Shipped" },
  status_delivered: { de: "Zugestellt", en: "Delivered" },
  status_cancelled: { de: "Storniert", en: "Cancelled" },
  trackShipment: { de: "Sendung verfolgen", en: "Track shipment" },
  reorder: { de: "Erneut bestellen", en: "Reorder" },
  emptyTitle: { de: "Noch keine Bestellungen", en: "No orders yet" },
  emptyMessage: {
    de: "Hier verfolgen Sie alle Bestellungen Ihrer Firma.",
    en: "This is where you follow all orders of your company.",
  },
  openCatalog: { de: "Zum Katalog", en: "Open catalog" },
  noMatchTitle: { de: "Keine passende Bestellung", en: "No matching order" },
  noMatchMessage: { de: "Ändern Sie die Suche oder den Status.", en: "Change the search or the status." },
  notFoundTitle: { de: "Bestellung nicht gefunden", en: "Order not found" },
  notFoundMessage: {
    de: "Diese Bestellung gehört nicht zu Ihrer Firma.",
    en: "This order does not belong to your company.",
  },
  signInTitle: { de: "Ihre Bestellungen", en: "Your orders" },
  signInMessage: { de: "Melden Sie sich an, um Ihre Bestellungen zu sehen.", en: "Sign in to see your orders." },
} satisfies Messages;
