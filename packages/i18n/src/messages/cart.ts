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
} satisfies Messages;
