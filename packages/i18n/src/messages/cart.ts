import type { Messages } from "../language";

export const cart = {
  view: { de: "Ansehen", en: "View" },
  linesAdded: {
    de: { one: "In den Warenkorb gelegt", other: "{{count}} Positionen in den Warenkorb gelegt" },
    en: { one: "Added to cart", other: "{{count}} items added to cart" },
  },
  quantityCapped: {
    de: "Die Menge im Warenkorb wurde auf {{limit}} Stück begrenzt.",
    en: "The quantity in the cart was limited to {{limit}}.",
  },
  lineLimitReached: {
    de: "Der Warenkorb fasst höchstens {{limit}} Positionen.",
    en: "The cart holds at most {{limit}} items.",
  },
  openCart: { de: "Zum Warenkorb", en: "Open cart" },
  addedAtCurrentPrices: {
    de: {
      one: "1 Position liegt zum aktuellen Preis im Warenkorb.",
      other: "{{count}} Positionen liegen zu den aktuellen Preisen im Warenkorb.",
    },
    en: {
      one: "1 item is in the cart at the current price.",
      other: "{{count}} items are in the cart at current prices.",
    },
  },
  nothingAdded: { de: "Es wurde nichts in den Warenkorb gelegt.", en: "Nothing was added to the cart." },
  leftOutUnavailable: { de: "Nicht übernommen, weil nicht mehr lieferbar", en: "Left out because discontinued" },
  leftOutOverLimit: {
    de: "Nicht übernommen, weil der Warenkorb nur {{limit}} Positionen fasst",
    en: "Left out because the cart holds only {{limit}} items",
  },
  linesRemoved: {
    de: { one: "Position entfernt", other: "{{count}} Positionen entfernt" },
    en: { one: "Item removed", other: "{{count}} items removed" },
  },
  linesSkipped: {
    de: {
      one: "1 Position wurde nicht gespeichert, weil der Artikel unbekannt oder der Warenkorb voll ist.",
      other:
        "{{count}} Positionen wurden nicht gespeichert, weil die Artikel unbekannt sind oder der Warenkorb voll ist.",
    },
    en: {
      one: "1 item was not saved because it is not in the catalog or the cart is full.",
      other: "{{count}} items were not saved because they are not in the catalog or the cart is full.",
    },
  },
  acknowledge: { de: "Verstanden", en: "Got it" },
  removeArticle: { de: "{{articleNo}} entfernen", en: "Remove {{articleNo}}" },
  removeDiscontinued: { de: "Betroffene Artikel entfernen", en: "Remove discontinued items" },
  replaceWith: { de: "Durch {{articleNo}} ersetzen", en: "Replace with {{articleNo}}" },
  changeVariant: { de: "Variante ändern", en: "Change variant" },
  clear: { de: "Warenkorb leeren", en: "Empty the cart" },
  clearTitle: { de: "Warenkorb leeren?", en: "Empty the cart?" },
  clearMessage: {
    de: "Alle Positionen werden entfernt, auch auf Ihren anderen Geräten.",
    en: "All items are removed, also on your other devices.",
  },
  clearConfirm: { de: "Alle Positionen entfernen", en: "Remove all items" },
  emptyTitle: { de: "Ihr Warenkorb ist leer", en: "Your cart is empty" },
  emptyMessage: {
    de: "Wählen Sie Produkte im Katalog, scannen Sie ein Etikett oder fügen Sie eine Liste ein.",
    en: "Choose products from the catalog, scan a label or paste a list.",
  },
  openCatalog: { de: "Zum Katalog", en: "Open catalog" },
  showOrders: { de: "Frühere Bestellungen", en: "Previous orders" },
  unknownVariantTitle: { de: "{{quantity}} × neuer Artikel", en: "{{quantity}} × new item" },
  unknownVariantMessage: {
    de: "Name und Preis folgen mit der nächsten Katalogaktualisierung.",
    en: "Its name and price follow with the next catalog update.",
  },
  backorder: {
    de: "{{quantity}} × Nachlieferung, Termin\u00a0offen",
    en: "{{quantity}} on backorder, no date yet",
  },
  backorderWithDate: {
    de: "{{quantity}} × Nachlieferung ab\u00a0{{day}}",
    en: "{{quantity}} on backorder, due\u00a0{{day}}",
  },
  grossTotal: { de: "Gesamt inkl. MwSt.", en: "Total incl. VAT" },
  checkout: { de: "Zur Kasse", en: "Checkout" },
  showDetails: { de: "Details ansehen", en: "Show details" },
  showOrderStatus: { de: "Bestellstatus ansehen", en: "Show order status" },

  delivery: { de: "Lieferung", en: "Delivery" },
  address: { de: "Lieferadresse", en: "Shipping address" },
  chooseAddress: { de: "Lieferadresse wählen", en: "Choose a shipping address" },
  addAddress: { de: "Baustellenadresse anlegen", en: "Add a site address" },
  reference: { de: "Ihre Bestellreferenz", en: "Your order reference" },
  referencePlaceholder: { de: "Optional, z. B. Kommission", en: "Optional, e.g. job number" },
  note: { de: "Lieferhinweis", en: "Delivery note" },
  notePlaceholder: { de: "Optional, z. B. Anlieferung an Tor 2", en: "Optional, e.g. deliver to gate 2" },

  blocker_pending: {
    de: "Wir prüfen Ihr Konto noch. Sobald es freigeschaltet ist, können Sie diesen Warenkorb bestellen.",
    en: "We are still reviewing your account. You can order this cart as soon as it is approved.",
  },
  blocker_rejected: {
    de: "Ihr Konto wurde nicht zum Bestellen freigeschaltet. Bitte wenden Sie sich an unseren Vertrieb.",
    en: "Your account was not approved for ordering. Please contact our sales team.",
  },
  blocker_discontinued: {
    de: "Bitte entfernen oder ersetzen Sie zuerst die nicht mehr lieferbaren Artikel.",
    en: "Please remove or replace the discontinued items first.",
  },
  blocker_lineLimit: {
    de: "Eine Bestellung fasst höchstens {{limit}} Positionen. Bitte entfernen Sie einige.",
    en: "An order holds at most {{limit}} items. Please remove some.",
  },
  blocker_offline: {
    de: "Zum Bestellen brauchen Sie eine Verbindung. Ihr Warenkorb bleibt gespeichert.",
    en: "You need a connection to order. Your cart is saved.",
  },
  blocker_unknownVariant: {
    de: "Sie können bestellen, sobald der Katalog aktualisiert ist.",
    en: "You can order as soon as the catalog has been updated.",
  },

  quickOrder: { de: "Schnellbestellung", en: "Quick order" },
  quickOrderIntro: {
    de: "Fügen Sie eine Liste aus Excel oder einer E-Mail ein oder erfassen Sie einen Artikel pro Zeile.",
    en: "Paste a list from Excel or an email, or type one item per line.",
  },
  quickOrderLabel: { de: "Artikelnummer oder EAN und Menge", en: "Article number or EAN and quantity" },
  quickOrderPlaceholder: { de: "Artikelnummer 5\nEAN; 12", en: "Article number 5\nEAN; 12" },
  quickOrderHint: {
    de: "Trennen Sie die Menge mit Leerzeichen, Semikolon oder Tabulator ab.",
    en: "Separate the quantity with a space, a semicolon or a tab.",
  },
  quickOrderTooLong: {
    de: "Die Liste ist zu lang. Fügen Sie höchstens {{limit}} Zeilen mit Artikel und Menge ein.",
    en: "The list is too long. Paste at most {{limit}} lines of article and quantity.",
  },
  checkList: { de: "Liste prüfen", en: "Check list" },
  editList: { de: "Ändern", en: "Edit" },
  addMatches: {
    de: { one: "1 Artikel hinzufügen", other: "{{count}} Artikel hinzufügen" },
    en: { one: "Add 1 item", other: "Add {{count}} items" },
  },
  matchCount: {
    de: { one: "1 Artikel erkannt", other: "{{count}} Artikel erkannt" },
    en: { one: "1 item found", other: "{{count}} items found" },
  },
  problemCount: {
    de: {
      one: "1 Zeile wird nicht übernommen. Sie können sie danach korrigieren.",
      other: "{{count}} Zeilen werden nicht übernommen. Sie können sie danach korrigieren.",
    },
    en: {
      one: "1 line will not be added. You can correct it afterwards.",
      other: "{{count}} lines will not be added. You can correct them afterwards.",
    },
  },
  sourceLine: { de: "Zeile {{lineNumber}}", en: "Line {{lineNumber}}" },
  sourceWithoutQuantity: {
    de: "Zeile {{lineNumber}} (ohne Menge, daher 1)",
    en: "Line {{lineNumber}} (no quantity, so 1)",
  },
  sourceCartons: {
    de: {
      one: "Zeile {{lineNumber}} (1 Karton à {{size}})",
      other: "Zeile {{lineNumber}} ({{count}} Kartons à {{size}})",
    },
    en: {
      one: "Line {{lineNumber}} (1 carton of {{size}})",
      other: "Line {{lineNumber}} ({{count}} cartons of {{size}})",
    },
  },
  problem_unknownCode: {
    de: "Diese Artikelnummer oder EAN ist nicht im Katalog.",
    en: "This article number or EAN is not in the catalog.",
  },
  problem_damagedEan: {
    de: "Excel hat die EAN gekürzt. Formatieren Sie die Spalte als Zahl ohne Dezimalstellen und kopieren Sie sie erneut.",
    en: "Excel has shortened the EAN. Format the column as a number without decimals and copy it again.",
  },
  problem_discontinued: { de: "Der Artikel ist nicht mehr lieferbar.", en: "The item is discontinued." },
  problem_missingQuantity: {
    de: "Die Menge fehlt, oder ihre Spalte heißt nicht „Menge“.",
    en: "The quantity is missing, or its column is not named “Quantity”.",
  },
  problem_invalidQuantity: {
    de: "Die Menge muss eine ganze Zahl ab 1 sein.",
    en: "The quantity must be a whole number of at least 1.",
  },
  problem_ambiguousQuantity: {
    de: "Die Menge ist nicht eindeutig. Schreiben Sie sie ohne Trennzeichen.",
    en: "The quantity is ambiguous. Write it without a separator.",
  },
  problem_quantityTooLarge: {
    de: "Je Artikel sind insgesamt höchstens {{limit}} Stück möglich.",
    en: "The total per item can be at most {{limit}}.",
  },
  problem_severalArticles: {
    de: "Die Zeile nennt mehrere Artikel oder Verpackungen. Geben Sie nur einen Artikel pro Zeile an.",
    en: "The line names several items or pack sizes. Enter one item per line.",
  },
  problem_severalNumbers: {
    de: "Mehrere Zahlen könnten die Menge sein. Kopieren Sie auch die Kopfzeile oder nur Artikel und Menge.",
    en: "Several numbers could be the quantity. Copy the header row too, or only article and quantity.",
  },
} satisfies Messages;
