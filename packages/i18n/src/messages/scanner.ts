import type { Messages } from "../language";

export const scanner = {
  singleMode: { de: "Einzeln", en: "Single" },
  batchMode: { de: "Sammeln", en: "Batch" },
  torch: { de: "Taschenlampe", en: "Torch" },
  zoom: { de: "Zoom {{factor}}×", en: "Zoom {{factor}}×" },
  enterCode: { de: "Code eingeben", en: "Enter code" },
  singleHintTitle: { de: "Etikett in den Rahmen halten", en: "Hold a label in the frame" },
  singleHint: {
    de: "Barcode, QR-Code oder EU-Energielabel",
    en: "Barcode, QR code or EU energy label",
  },
  batchHintTitle: { de: "Karton für Karton scannen", en: "Scan one carton after another" },
  batchHint: { de: "Jeder Treffer kommt auf Ihre Liste.", en: "Each match is added to your list." },
  updatingCatalog: { de: "Katalog wird aktualisiert …", en: "Updating the catalog…" },

  undeterminedTitle: { de: "Etiketten scannen", en: "Scan labels" },
  undeterminedMessage: {
    de: "Mit der Kamera sehen Sie Preis und Bestand sofort. Die Bilder bleiben auf Ihrem Gerät.",
    en: "Use the camera to see price and stock at once. The images stay on your device.",
  },
  deniedTitle: { de: "Kein Zugriff auf die Kamera", en: "No access to the camera" },
  deniedMessage: {
    de: "Luxkontor braucht die Kamera nur, um Barcodes und QR-Codes zu lesen.",
    en: "Luxkontor needs the camera only to read barcodes and QR codes.",
  },
  blockedMessage: {
    de: "Erlauben Sie den Kamerazugriff in den Einstellungen, um Barcodes und QR-Codes zu scannen.",
    en: "To read barcodes and QR codes, allow Luxkontor to use the camera in the settings.",
  },
  unavailableTitle: { de: "Kamera nicht verfügbar", en: "Camera unavailable" },
  unavailableMessage: {
    de: "Das Gerät hat keine Kamera, oder eine andere App verwendet sie gerade.",
    en: "This device has no camera, or another app is using it.",
  },
  allowCamera: { de: "Kamera verwenden", en: "Use the camera" },

  codeLabel: { de: "Artikelnummer oder EAN", en: "Article number or EAN" },
  codeHint: { de: "Funktioniert auch mit Bluetooth-Scannern", en: "A Bluetooth scanner works here too" },
  findProduct: { de: "Produkt suchen", en: "Find product" },
  wrongCheckDigit: {
    de: "Die Prüfziffer stimmt nicht: Als EAN müsste die Nummer auf {{expected}} enden, nicht auf {{actual}}.",
    en: "Wrong check digit: as an EAN, this number would end in {{expected}}, not {{actual}}.",
  },
  notFound: { de: "Kein Produkt gefunden", en: "No product found" },
  notFoundWithCode: { de: "Kein Produkt gefunden: {{code}}", en: "No product found: {{code}}" },
  unknownMessage: {
    de: "Dieser Code steht nicht im Katalog. Geben Sie die Nummer vom Etikett ein.",
    en: "This code is not in the catalog. Enter the number from the label.",
  },
  pendingMessage: {
    de: "Keine Verbindung zum Server. Wir suchen den Code nach der nächsten Aktualisierung erneut.",
    en: "The server cannot be reached. We will look for this code again after the next sync.",
  },
  chooseVariant: { de: "Artikel auswählen", en: "Choose an item" },
  ambiguousLabel: {
    de: "Dieses Energielabel gilt für mehrere Artikel.",
    en: "This energy label applies to several items.",
  },
  editCode: { de: "Code bearbeiten", en: "Edit code" },

  found: { de: "{{name}} gefunden", en: "{{name}} found" },
  sharedProjectFound: { de: "Geteiltes Projekt erkannt", en: "Shared project recognised" },
  added: { de: "{{name}}, {{quantity}} Stück auf der Liste", en: "{{name}}, {{quantity}} on the list" },
  quantityCapped: {
    de: "Die Menge wurde auf {{limit}} Stück begrenzt.",
    en: "The quantity was limited to {{limit}}.",
  },
  carton: { de: "Karton mit {{quantity}} Stück", en: "Carton of {{quantity}}" },
  discontinued: { de: "{{name}} ist nicht mehr lieferbar", en: "{{name}} is discontinued" },
  successor: { de: "Nachfolger: {{name}}", en: "Successor: {{name}}" },
  addSuccessor: { de: "Nachfolger hinzufügen", en: "Add successor" },
  notAdded: { de: "Der Artikel wurde nicht auf die Liste gesetzt.", en: "The item was not added to the list." },

  review: {
    de: { one: "{{count}} Artikel prüfen · {{total}}", other: "{{count}} Artikel prüfen · {{total}}" },
    en: { one: "Review {{count}} item · {{total}}", other: "Review {{count}} items · {{total}}" },
  },
  reviewTitle: { de: "Gescannte Artikel", en: "Scanned items" },
  emptyBatchTitle: { de: "Die Liste ist leer", en: "The list is empty" },
  continueScanning: { de: "Weiter scannen", en: "Continue scanning" },
  netTotal: {
    de: { one: "{{count}} Artikel · Netto", other: "{{count}} Artikel · Netto" },
    en: { one: "{{count}} item · Net", other: "{{count}} items · Net" },
  },
  linesRemoved: {
    de: { one: "Artikel entfernt", other: "{{count}} Artikel entfernt" },
    en: { one: "Item removed", other: "{{count}} items removed" },
  },
  clearBatch: { de: "Liste leeren", en: "Clear list" },

  recentScans: { de: "Letzte Scans", en: "Recent scans" },
  emptyRecentTitle: { de: "Noch keine Scans", en: "No scans yet" },
  emptyRecentMessage: {
    de: "Was Sie scannen, finden Sie hier wieder. Der Verlauf bleibt auf diesem Gerät.",
    en: "What you scan appears here. The history stays on this device.",
  },
  clearRecentScans: { de: "Verlauf löschen", en: "Clear history" },
  clearRecentMessage: {
    de: "Alle Scans werden von diesem Gerät gelöscht, auch Codes, deren Suche noch aussteht.",
    en: "All scans are deleted from this device, including codes that are waiting for a sync.",
  },
  status_pending: { de: "Suche steht aus", en: "Waiting for sync" },
  status_unknown: { de: "Nicht im Katalog", en: "Not in the catalog" },
  status_foundLater: { de: "Jetzt gefunden", en: "Now found" },
  foundLater: {
    de: { one: "Treffer für einen früheren Scan", other: "Treffer für {{count}} frühere Scans" },
    en: { one: "An earlier scan was found", other: "{{count}} earlier scans were found" },
  },
} satisfies Messages;
