import type { Messages } from "../language";

export const session = {
  signInTitle: { de: "Bitte melden Sie sich an", en: "Please sign in" },
  continueAsGuest: { de: "Als Gast fortfahren", en: "Continue as guest" },
  reason_default: {
    de: "Mit Ihrem Konto sehen Sie Ihre Preise und können bestellen.",
    en: "With your account you see your prices and can order.",
  },
  reason_checkout: {
    de: "Zum Bestellen brauchen Sie ein Kundenkonto. Ihr Warenkorb bleibt erhalten.",
    en: "You need a customer account to order. Your cart is kept.",
  },
  reason_expired: {
    de: "Ihre Anmeldung ist abgelaufen. Ihre Änderungen bleiben auf diesem Gerät gespeichert.",
    en: "Your sign-in has expired. Your changes are kept on this device.",
  },
  reason_order: { de: "Danach sehen Sie Ihre Bestellung.", en: "You will then see your order." },
  reason_sharedProject: {
    de: "Wenn Sie zur selben Firma gehören, sehen Sie danach auch die Preise.",
    en: "If you belong to the same company, you will then see the prices too.",
  },
  register: { de: "Konto erstellen", en: "Create account" },
  benefit_prices: { de: "Ihre Konditionen", en: "Your prices" },
  benefitDescription_prices: { de: "Kundenpreise im ganzen Katalog", en: "Customer prices across the catalog" },
  benefit_orders: { de: "Direkt bestellen", en: "Order directly" },
  benefitDescription_orders: { de: "Mit Status bis zur Zustellung", en: "With status updates until delivery" },
  benefit_projects: { de: "Projekte überall", en: "Projects everywhere" },
  benefitDescription_projects: {
    de: "Auf Smartphone und Tablet, per Link teilbar",
    en: "On phone and tablet, shared by link",
  },
  ended_signedOut: { de: "Sie sind abgemeldet.", en: "You are signed out." },
  ended_deleted: { de: "Ihr Konto wurde gelöscht.", en: "Your account has been deleted." },
} satisfies Messages;
