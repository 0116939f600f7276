import type { Messages } from "../language";

export const account = {
  title: { de: "Konto", en: "Account" },
  language: { de: "Sprache", en: "Language" },
  language_de: { de: "Deutsch", en: "Deutsch" },
  language_en: { de: "English", en: "English" },
  analytics: { de: "Nutzungsanalyse", en: "Usage analytics" },
  analyticsDescription: {
    de: "Zeigt uns, welche Funktionen und Produkte Sie aufrufen. Jederzeit widerrufbar.",
    en: "Shows us which features and products you open. You can opt out at any time.",
  },
} satisfies Messages;
