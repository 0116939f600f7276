import type { Messages } from "../language";

export const catalog = {
  searchPlaceholder: { de: "Name, Artikelnummer oder EAN", en: "Name, article number or EAN" },
  addProduct: { de: "Produkt hinzufügen", en: "Add product" },
  resultSummary: {
    de: { one: "{{count}} Produkt · Preise netto", other: "{{count}} Produkte · Preise netto" },
    en: { one: "{{count}} product · Net prices", other: "{{count}} products · Net prices" },
  },
  offlineBanner: { de: "Offline · Katalogstand: {{time}}", en: "Offline · Catalog as of {{time}}" },
  firstDownloadOffline: {
    de: "Zum ersten Laden braucht die App eine Verbindung. Danach funktioniert der Katalog auch offline.",
    en: "The first download needs a connection. After that, the catalog also works offline.",
  },
  emptyTitle: { de: "Noch keine Produkte", en: "No products yet" },
  emptyMessage: { de: "Der Katalog enthält zurzeit keine Produkte.", en: "The catalog currently has no products." },
  updateCatalog: { de: "Katalog aktualisieren", en: "Update catalog" },
  noMatchTitle: { de: "Keine Treffer", en: "No results" },
  noMatchMessage: {
    de: "Prüfen Sie die Schreibweise oder suchen Sie mit weniger Begriffen.",
    en: "Check the spelling or search with fewer words.",
  },
  noFilterMatchMessage: {
    de: "Kein Produkt passt zur gewählten Kategorie und zu den Filtern.",
    en: "No product matches the chosen category and filters.",
  },
  removeRestrictions: { de: "Im ganzen Katalog suchen", en: "Search the whole catalog" },
  showAllProducts: { de: "Alle Produkte anzeigen", en: "Show all products" },
  noSelectionTitle: { de: "Kein Produkt ausgewählt", en: "No product selected" },
  noSelectionMessage: {
    de: "Hier erscheinen Preis, Bestand und technische Daten.",
    en: "Price, stock and specifications appear here.",
  },
  categories: { de: "Kategorien", en: "Categories" },
  allCategories: { de: "Alle Kategorien", en: "All categories" },

  filters: { de: "Filtern und sortieren", en: "Filter and sort" },
  activeFilters: { de: "Filtern und sortieren, {{filterCount}} aktiv", en: "Filter and sort, {{filterCount}} active" },
  sortOrder: { de: "Sortierung", en: "Sort by" },
  sort_relevance: { de: "Relevanz", en: "Relevance" },
  sort_name: { de: "Name", en: "Name" },
  sort_price: { de: "Preis", en: "Price" },
  minWattage: { de: "Leistung ab (W)", en: "Power from (W)" },
  maxWattage: { de: "Leistung bis (W)", en: "Power up to (W)" },
  noLimit: { de: "Beliebig", en: "Any" },
  invalidWattage: { de: "Bitte geben Sie eine Zahl ein.", en: "Please enter a number." },
  invalidWattageRange: { de: "Liegt unter dem Mindestwert.", en: "This is below the minimum." },
  minIpRating: { de: "Schutzart mindestens", en: "Minimum IP rating" },
  inStockOnly: { de: "Nur Artikel auf Lager", en: "In stock only" },
  inStockUnavailable: {
    de: "Der Bestand lässt sich nur mit Verbindung zum Server prüfen.",
    en: "Checking stock needs a connection to the server.",
  },
  stockFilterSuspended: {
    de: "Ohne Bestandsdaten sehen Sie auch Artikel, die nicht auf Lager sind.",
    en: "Without stock data, the list also shows items that are out of stock.",
  },
  resetFilters: { de: "Zurücksetzen", en: "Reset" },
  showResults: {
    de: { one: "{{count}} Produkt anzeigen", other: "{{count}} Produkte anzeigen" },
    en: { one: "Show {{count}} product", other: "Show {{count}} products" },
  },

  product: { de: "Produkt", en: "Product" },
  shareProduct: { de: "Produkt teilen", en: "Share product" },
  addToCart: { de: "In den Warenkorb", en: "Add to cart" },
  addToProject: { de: "Ins Projekt", en: "Add to project" },
  cartonQuantity: {
    de: "Karton mit {{quantity}} Stück als Menge vorgeschlagen",
    en: "Carton of {{quantity}} proposed as the quantity",
  },
  showSuccessor: { de: "Nachfolger ansehen", en: "View successor" },
  description: { de: "Beschreibung", en: "Description" },
  priceNote: {
    de: "Alle Preise netto zzgl. MwSt. Verkauf nur an Geschäftskunden.",
    en: "All prices are net, plus VAT. For business customers only.",
  },
  energyClass: {
    de: "Energieeffizienzklasse {{energyClass}} (Spektrum A bis G)",
    en: "Energy efficiency class {{energyClass}} (range A to G)",
  },
  eprelId: { de: "EPREL-Nummer", en: "EPREL number" },
  ean: { de: "EAN", en: "EAN" },
  datasheet: { de: "Datenblatt (PDF)", en: "Datasheet (PDF)" },
  datasheetCached: { de: "Offline verfügbar", en: "Available offline" },
  datasheetOffline: {
    de: "Zum ersten Öffnen ist eine Verbindung nötig.",
    en: "Opening it for the first time needs a connection.",
  },
  productImage: { de: "Produktbild", en: "Product image" },
  enlargeImage: {
    de: "Bild {{position}} von {{imageCount}} vergrößern",
    en: "Enlarge image {{position}} of {{imageCount}}",
  },
  previousImage: { de: "Vorheriges Bild", en: "Previous image" },
  nextImage: { de: "Nächstes Bild", en: "Next image" },
  imageOffline: { de: "Dieses Bild braucht eine Verbindung.", en: "This image needs a connection." },
  notFoundTitle: { de: "Artikel nicht gefunden", en: "Article not found" },
  notFoundMessage: {
    de: "Der Katalog enthält keinen Artikel „{{articleNo}}“.",
    en: "The catalog has no article “{{articleNo}}”.",
  },
  openCatalog: { de: "Im Katalog suchen", en: "Search the catalog" },
} satisfies Messages;
