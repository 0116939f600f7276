/** Articles that every seeded database holds. dev/server/seed/fixed_values.py defines them. */

/** Has nine variants: 2700, 3000 and 4000 K, each with 24°, 36° and 60°. */
export const DOWNLIGHT = {
  articleNo: "DL-150-830-WH",
  ean: "2000001500019",
  nameDe: "Downlight Arlo 150",
  nameEn: "Downlight Arlo 150",
  listPrice: "100.00",
  customerPrice: "80.00",
  otherCompanyPrice: "88.00",
  available: 148,
  cartonGtin: "12000001500016",
  cartonQuantity: 6,
} as const;

/** Has no customer price. */
export const PANEL = {
  articleNo: "PN-625-840-WH",
  ean: "2000046250016",
  nameDe: "LED-Panel Plano 625",
  nameEn: "LED panel Plano 625",
  listPrice: "45.50",
  available: 1240,
} as const;

export const HIGH_BAY = {
  articleNo: "HB-150-850-BK",
  ean: "2000251500012",
  nameDe: "Hallenstrahler Tero 150",
  nameEn: "High bay Tero 150",
  listPrice: "236.00",
  customerPrice: "189.00",
  available: 4,
} as const;

/** Out of stock, with a nextArrival date. */
export const BOLLARD = {
  articleNo: "BL-080-830-AN",
  ean: "2000390800011",
  nameDe: "Pollerleuchte Vero 80",
  nameEn: "Bollard Vero 80",
  listPrice: "214.00",
  available: 0,
} as const;

/** Its customer price has expired, so everyone pays the list price. */
export const PENDANT = {
  articleNo: "LN-150-840-AL",
  ean: "2000081500015",
  nameDe: "Pendelleuchte Linea 1500",
  nameEn: "Pendant Linea 1500",
  listPrice: "268.00",
  expiredCustomerPrice: "229.00",
  available: 86,
} as const;

/** The whole product is inactive. */
export const DISCONTINUED_DOWNLIGHT = {
  articleNo: "DL-140-830-WH",
  ean: "2000001400012",
  nameDe: "Downlight Arlo 140",
  nameEn: "Downlight Arlo 140",
  successorArticleNo: DOWNLIGHT.articleNo,
} as const;

/** No test may order it, so that its stock on the shared server stays at 2,400. */
export const EPREL_BULB = {
  articleNo: "LB-060-827-WH",
  ean: "2000200600015",
  nameDe: "LED-Lampe Lumo 60",
  nameEn: "LED bulb Lumo 60",
  listPrice: "4.90",
  energyClass: "D",
  eprelId: "9200600",
} as const;

/** Its article number holds a space, a period and a slash. */
export const PUNCTUATED_TUBE = {
  articleNo: "T8 13.5/840",
  ean: "2000231200017",
  nameDe: "LED-Röhre Tubo 1200",
  nameEn: "LED tube Tubo 1200",
  listPrice: "12.50",
  available: 750,
} as const;

/** A valid EAN-13 that no article has. */
export const UNKNOWN_EAN = "2099999999998";
