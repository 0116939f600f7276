import type { Messages } from "../language";

export const addresses = {
  title: { de: "Lieferadressen", en: "Shipping addresses" },
  add: { de: "Adresse hinzufügen", en: "Add address" },
  edit: { de: "Adresse bearbeiten", en: "Edit address" },
  editNamed: { de: "{{label}} bearbeiten", en: "Edit {{label}}" },
  deleteNamed: { de: "{{label}} löschen", en: "Delete {{label}}" },
  deleteTitle: { de: "Adresse löschen?", en: "Delete address?" },
  deleteMessage: {
    de: "„{{label}}“ wird für alle in Ihrer Firma gelöscht. Bestehende Bestellungen behalten ihre Adresse.",
    en: "“{{label}}” will be deleted for everyone in your company. Existing orders keep their address.",
  },
  companyHint: {
    de: "Diese Adressen gelten für alle in Ihrer Firma.",
    en: "Everyone in your company shares these addresses.",
  },
  emptyTitle: { de: "Noch keine Lieferadresse", en: "No shipping address yet" },
  emptyMessage: {
    de: "Legen Sie Ihr Lager oder eine Baustelle an, damit wir dorthin liefern können.",
    en: "Add your warehouse or a site to have orders delivered there.",
  },
  offlineHint: { de: "Adressen lassen sich nur online ändern.", en: "Addresses can only be changed online." },
  field_label: { de: "Bezeichnung", en: "Label" },
  field_street: { de: "Straße und Hausnummer", en: "Street and number" },
  field_zip: { de: "PLZ", en: "Postcode" },
  field_city: { de: "Ort", en: "City" },
  field_country: { de: "Ländercode", en: "Country code" },
  labelPlaceholder: { de: "z. B. Lager oder Baustelle", en: "e.g. warehouse or site" },
  country: { de: "Land", en: "Country" },
  country_DE: { de: "Deutschland", en: "Germany" },
  country_AT: { de: "Österreich", en: "Austria" },
  country_CH: { de: "Schweiz", en: "Switzerland" },
  otherCountry: { de: "Anderes Land", en: "Other country" },
  countryCodeHint: { de: "Zwei Buchstaben, z. B. NL oder FR", en: "Two letters, such as NL or FR" },
  labelRequired: { de: "Bitte geben Sie eine Bezeichnung ein.", en: "Please enter a label." },
  streetRequired: { de: "Bitte geben Sie die Straße ein.", en: "Please enter the street." },
  zipInvalid: { de: "Bitte prüfen Sie die PLZ.", en: "Please check the postcode." },
  cityRequired: { de: "Bitte geben Sie den Ort ein.", en: "Please enter the city." },
  countryCodeInvalid: {
    de: "Bitte geben Sie zwei Buchstaben ein, z. B. NL.",
    en: "Please enter two letters, such as NL.",
  },
} satisfies Messages;
