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
  stepOrdered: { de: "Bestellt", en: "Ordered" },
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
  resetFilter: { de: "Alle Bestellungen anzeigen", en: "Show all orders" },
  notFoundTitle: { de: "Bestellung nicht gefunden", en: "Order not found" },
  notFoundMessage: {
    de: "Diese Bestellung gehört nicht zu Ihrer Firma.",
    en: "This order does not belong to your company.",
  },
  signInTitle: { de: "Ihre Bestellungen", en: "Your orders" },
  signInMessage: { de: "Melden Sie sich an, um Ihre Bestellungen zu sehen.", en: "Sign in to see your orders." },
  offlineHint: {
    de: "Offline: Sie sehen den zuletzt geladenen Stand.",
    en: "Offline: you are seeing the last loaded status.",
  },
  payment: { de: "Zahlung", en: "Payment" },
  payment_invoice: { de: "Auf Rechnung", en: "Invoice on account" },
  payment_online: { de: "Online mit Karte oder SEPA-Lastschrift", en: "Online by card or SEPA direct debit" },
  resumePayment: { de: "Zahlung fortsetzen", en: "Continue payment" },
  paymentOffline: { de: "Zum Bezahlen brauchen Sie eine Verbindung.", en: "You need a connection to pay." },
  cancelledUnpaid: {
    de: "Die Zahlung wurde nicht abgeschlossen. Die Positionen wurden zurück in den Warenkorb gelegt.",
    en: "The payment was not completed. The items were returned to the cart.",
  },
  openCart: { de: "Zum Warenkorb", en: "Open cart" },
  reorderAdded: {
    de: {
      one: "1 Position liegt zum aktuellen Preis im Warenkorb.",
      other: "{{count}} Positionen liegen zu den aktuellen Preisen im Warenkorb.",
    },
    en: {
      one: "1 item is in the cart at the current price.",
      other: "{{count}} items are in the cart at current prices.",
    },
  },
  reorderEmpty: { de: "Es wurde nichts in den Warenkorb gelegt.", en: "Nothing was added to the cart." },
  reorderUnavailable: { de: "Ausgelassen, weil nicht mehr lieferbar", en: "Left out because discontinued" },
  reorderOverLimit: {
    de: "Ausgelassen, weil der Warenkorb nur {{limit}} Positionen fasst",
    en: "Left out because the cart holds only {{limit}} items",
  },
} satisfies Messages;
