import type { Messages } from "../language";

export const onboarding = {
  tagline: { de: "Licht finden, planen, bestellen.", en: "Find, plan and order lighting." },
  feature_scanner: { de: "Etiketten scannen", en: "Scan product labels" },
  feature_projects: { de: "Projekte kalkulieren", en: "Cost your projects" },
  feature_offline: { de: "Auch offline arbeiten", en: "Keep working offline" },
  welcome: { de: "Willkommen", en: "Welcome" },
  introduction: {
    de: "Mit Ihrem Konto sehen Sie Ihre Preise und können bestellen. Katalog, Scanner und Projekte nutzen Sie auch als Gast.",
    en: "Sign in to see your prices and to order. The catalog, the scanner and projects are open to guests too.",
  },
  imprintUrl: { de: "Impressum", en: "Imprint" },
  privacyUrl: { de: "Datenschutz", en: "Privacy" },
  termsUrl: { de: "AGB", en: "Terms" },
} satisfies Messages;
