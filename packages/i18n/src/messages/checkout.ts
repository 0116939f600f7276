import type { Messages } from "../language";

export const checkout = {
  title: { de: "Kasse", en: "Review order" },
  changeDelivery: { de: "Ändern", en: "Change" },
  addressRequired: { de: "Bitte wählen Sie eine Lieferadresse.", en: "Please choose a shipping address." },
  method_invoice: { de: "Auf Rechnung", en: "Invoice on account" },
  method_online: { de: "Sofort bezahlen", en: "Pay now" },
  methodHint_invoice: { de: "Zu Ihren vereinbarten Konditionen", en: "On your agreed terms" },
  methodHint_online: { de: "Mit Karte oder SEPA-Lastschrift", en: "By card or SEPA direct debit" },
  payment_not_configured: {
    de: "Die Online-Zahlung wird derzeit nicht angeboten.",
    en: "Online payment is currently not offered.",
  },
  payment_unreachable: {
    de: "Der Zahlungsdienst ist gerade nicht erreichbar.",
    en: "The payment service cannot be reached right now.",
  },
  backorderWarning: {
    de: {
      one: "1 Position ist nicht vollständig auf Lager und wird nachgeliefert.",
      other: "{{count}} Positionen sind nicht vollständig auf Lager und werden nachgeliefert.",
    },
    en: {
      one: "1 item is not fully in stock and will follow as a backorder.",
      other: "{{count}} items are not fully in stock and will follow as backorders.",
    },
  },
  placeOrder: { de: "Zahlungspflichtig bestellen", en: "Place order" },
  backToCart: { de: "Zurück zum Warenkorb", en: "Back to cart" },
  viewOrder: { de: "Bestellung ansehen", en: "View order" },

  changesTitle: { de: "Preise oder Positionen haben sich geändert", en: "Prices or items have changed" },
  changesMessage: {
    de: "Es wurde noch nichts bestellt. Bitte prüfen Sie die Änderungen.",
    en: "Nothing has been ordered yet. Please review the changes.",
  },
  before: { de: "Vorher", en: "Before" },
  now: { de: "Jetzt", en: "Now" },
  notInCart: { de: "Nicht enthalten", en: "Not included" },
  acceptChanges: { de: "Weiter mit {{gross}}", en: "Continue with {{gross}}" },
  cartEmptied: {
    de: "Der Warenkorb wurde inzwischen geleert oder auf einem anderen Gerät bestellt.",
    en: "The cart has since been emptied, or ordered on another device.",
  },

  sendingTitle: { de: "Bestellung wird gesendet", en: "Sending your order" },
  sendingMessage: { de: "Das dauert nur einen Moment.", en: "This only takes a moment." },
  unresolvedTitle: { de: "Noch keine Bestätigung", en: "No confirmation yet" },
  unresolvedMessage: {
    de: "Wir wissen noch nicht, ob Ihre Bestellung angekommen ist. Die App sendet sie automatisch erneut, auch nach einem Neustart. Es wird nichts doppelt bestellt.",
    en: "We do not know yet whether your order arrived. The app sends it again automatically, even after a restart. Nothing is ordered twice.",
  },
  outcome_pending: {
    de: "Ihre Bestellung ist noch nicht bestätigt. Die App sendet sie automatisch erneut.",
    en: "Your order is not confirmed yet. The app sends it again automatically.",
  },
  outcome_placed: { de: "Ihre Bestellung {{number}} wurde aufgegeben", en: "Your order {{number}} was placed" },
  outcome_refused: { de: "Ihre Bestellung wurde nicht aufgegeben", en: "Your order was not placed" },

  refusal_approval_required: {
    de: "Ihr Konto ist nicht zum Bestellen freigeschaltet.",
    en: "Your account is not approved for ordering.",
  },
  refusal_article_unavailable: { de: "Nicht mehr lieferbar: {{articleNos}}", en: "Discontinued: {{articleNos}}" },
  refusal_cart_changed: {
    de: "Der Warenkorb wurde inzwischen geändert. Bitte prüfen Sie ihn und bestellen Sie erneut.",
    en: "The cart has changed in the meantime. Please review it and order again.",
  },
  refusal_invoice_not_allowed: {
    de: "Der Kauf auf Rechnung ist für Ihre Firma nicht freigeschaltet.",
    en: "Your company is not approved for invoice on account.",
  },
  refusal_not_found: {
    de: "Die Lieferadresse wurde gelöscht. Bitte wählen Sie eine andere.",
    en: "The shipping address was deleted. Please choose another one.",
  },
  refusal_payment_unavailable: {
    de: "Die Online-Zahlung ist gerade nicht möglich.",
    en: "Online payment is not possible right now.",
  },

  confirmationTitle: { de: "Ihre Bestellung", en: "Your order" },
  placedTitle: { de: "Vielen Dank für Ihre Bestellung", en: "Thank you for your order" },
  placedMessage: { de: "Wir senden eine Bestätigung an {{email}}.", en: "We are sending a confirmation to {{email}}." },
  paymentPendingTitle: { de: "Wir warten auf Ihre Zahlung", en: "Waiting for your payment" },
  paymentPendingMessage: {
    de: "Bitte zahlen Sie bis {{time}} Uhr. Danach wird die Bestellung storniert und die Positionen kommen zurück in den Warenkorb.",
    en: "Please pay by {{time}}. After that, the order is cancelled and its items return to the cart.",
  },
  paymentFailedTitle: { de: "Zahlung nicht abgeschlossen", en: "Payment not completed" },
  paymentFailedMessage: {
    de: "Die Bestellung wurde storniert. Ihre Positionen liegen wieder im Warenkorb.",
    en: "The order was cancelled. Your items are back in the cart.",
  },
  cancelledTitle: { de: "Die Bestellung wurde storniert", en: "The order was cancelled" },
  cancelledMessage: {
    de: "Bei Fragen wenden Sie sich bitte an unseren Vertrieb.",
    en: "Please contact our sales team if you have questions.",
  },
} satisfies Messages;
