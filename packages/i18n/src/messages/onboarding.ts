import type { Messages } from "../language";

export const onboarding = {
  tagline: { de: "Licht finden, planen, bestellen.", en: "Find, plan and order lighting." },
  welcome: { de: "Willkommen", en: "Welcome" },
  introduction: {
    de: "Katalog, Datenblätter und Projekte für Profis, auch ohne Netz auf der Baustelle.",
    en: "Catalog, datasheets and projects for professionals, even without a signal on site.",
  },
  imprintUrl: { de: "Impressum", en: "Imprint" },
  privacyUrl: { de: "Datenschutz", en: "Privacy" },
  termsUrl: { de: "AGB", en: "Terms" },
} satisfies Messages;
