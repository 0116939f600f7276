import type { Messages } from "../language";

export const dashboard = {
  greetingMorning: { de: "Guten Morgen", en: "Good morning" },
  greetingAfternoon: { de: "Guten Tag", en: "Good afternoon" },
  greetingEvening: { de: "Guten Abend", en: "Good evening" },
  welcome: { de: "Willkommen", en: "Welcome" },
  status_guest: { de: "Gast", en: "Guest" },
  status_pending: { de: "In Prüfung", en: "Pending" },
  status_rejected: { de: "Nicht freigeschaltet", en: "Not approved" },
  status_approved: { de: "Freigeschaltet", en: "Approved" },
  offline: { de: "Offline", en: "Offline" },
  listPrices: { de: "Sie sehen Listenpreise", en: "You see list prices" },

  scanTitle: { de: "Etikett scannen", en: "Scan a label" },
  scanHint: { de: "Preis und Bestand sofort sehen", en: "See price and stock at once" },
  searchTitle: { de: "Leuchte finden", en: "Find a luminaire" },
  searchHint: { de: "Nach Name, Nummer oder Leistung", en: "By name, number or wattage" },
  quickOrderHint: { de: "Artikelliste eingeben oder einfügen", en: "Type or paste a list of articles" },

  allOrders: { de: "Alle Bestellungen", en: "All orders" },
  noOrdersTitle_guest: { de: "Zu Ihren Preisen bestellen", en: "Order at your prices" },
  noOrdersMessage_guest: {
    de: "Mit einem Kundenkonto sehen Sie Ihre Konditionen und verfolgen jede Lieferung.",
    en: "With a customer account you see your terms and follow every delivery.",
  },
  noOrdersTitle_pending: { de: "Wir prüfen Ihr Konto", en: "We are reviewing your account" },
  noOrdersMessage_pending: {
    de: "Sie erhalten eine E-Mail, sobald Sie bestellen können. Projekte können Sie schon jetzt planen.",
    en: "You will get an email as soon as you can order. You can already plan projects.",
  },
  noOrdersTitle_rejected: { de: "Bestellen ist nicht möglich", en: "Ordering is not available" },
  noOrdersMessage_rejected: {
    de: "Wir konnten Ihr Konto nicht freischalten. Bitte wenden Sie sich an unseren Vertrieb.",
    en: "We could not approve your account. Please contact our sales team.",
  },
  noOrdersTitle_approved: { de: "Bereit für die erste Bestellung", en: "Ready for your first order" },
  noOrdersMessage_approved: {
    de: "Hier verfolgen Sie jede Bestellung bis zur Zustellung.",
    en: "This is where you follow each order until it is delivered.",
  },
  signIn: { de: "Anmelden oder registrieren", en: "Sign in or register" },
  browseCatalog: { de: "Katalog ansehen", en: "Browse the catalog" },

  allProjects: { de: "Alle Projekte", en: "All projects" },
  noProjectsTitle: { de: "Raum für Raum planen", en: "Plan room by room" },
  noProjectsMessage: {
    de: "Sie wählen die Leuchten, die App berechnet die Kosten und erstellt das Angebot.",
    en: "You choose the luminaires; the app works out the cost and creates the quote.",
  },
  startProject: { de: "Erstes Projekt anlegen", en: "Start your first project" },

  allNotifications: { de: "Alle Mitteilungen", en: "All notifications" },

  featuredTitle: { de: "Aus dem Sortiment", en: "From our range" },
  allProducts: { de: "Alle Produkte im Katalog", en: "All products in the catalog" },
  netPrice: { de: "{{price}} netto", en: "{{price}} net" },
} satisfies Messages;
