import type { Messages } from "../language";

export const products = {
  discontinued: { de: "Nicht mehr lieferbar", en: "Discontinued" },
  stockChecking: { de: "Wird geprüft …", en: "Checking…" },
  stockOffline: { de: "Bestand offline nicht verfügbar", en: "Stock unavailable offline" },
  stockOfflineCompact: { de: "Bestand offline", en: "Unavailable offline" },
  stockCount: { de: "{{count}} auf Lager", en: "{{count}} in stock" },
  inStock: { de: "Auf Lager", en: "In stock" },
  lowStock: { de: "Wenige", en: "Few left" },
  outOfStock: { de: "Nicht auf Lager", en: "Out of stock" },
  arrival: { de: "Lieferbar ab {{day}}", en: "Available from {{day}}" },
  arrivalCompact: { de: "Ab {{day}}", en: "From {{day}}" },
  color_white: { de: "Weiß", en: "White" },
  color_black: { de: "Schwarz", en: "Black" },
  color_silver: { de: "Silber", en: "Silver" },
  color_anthracite: { de: "Anthrazit", en: "Anthracite" },
  color_grey: { de: "Grau", en: "Grey" },
  color_aluminium: { de: "Aluminium", en: "Aluminium" },
} satisfies Messages;
