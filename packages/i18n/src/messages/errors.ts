import type { Messages } from "../language";

/** A key in snake_case is the code of an error. */
export const errors = {
  title: { de: "Das hat nicht geklappt", en: "That did not work" },
  unknown: {
    de: "Ein unerwarteter Fehler ist aufgetreten. Bitte versuchen Sie es noch einmal.",
    en: "An unexpected error occurred. Please try again.",
  },
  offline: {
    de: "Keine Verbindung. Bitte prüfen Sie Ihr Netz und versuchen Sie es noch einmal.",
    en: "No connection. Please check your network and try again.",
  },
  timeout: {
    de: "Der Server antwortet nicht. Bitte versuchen Sie es gleich noch einmal.",
    en: "The server is not responding. Please try again in a moment.",
  },
  unexpected_response: {
    de: "Der Server ist nicht erreichbar. Vielleicht verlangt dieses WLAN eine Anmeldung.",
    en: "The server cannot be reached. This Wi-Fi network may require a sign-in.",
  },
  service_unavailable: {
    de: "Der Server ist gerade nicht verfügbar. Bitte versuchen Sie es gleich noch einmal.",
    en: "The server is currently unavailable. Please try again in a moment.",
  },
  too_many_attempts: {
    de: "Zu viele Versuche. Bitte warten Sie einige Minuten.",
    en: "Too many attempts. Please wait a few minutes.",
  },
  storage_full: {
    de: "Der Gerätespeicher ist voll. Bitte geben Sie Speicher frei und versuchen Sie es noch einmal.",
    en: "This device's storage is full. Please free up space and try again.",
  },
  syncStorageFull: {
    de: "Die Synchronisierung pausiert, weil der Gerätespeicher voll ist. Bitte geben Sie Speicher frei.",
    en: "Syncing is paused because this device's storage is full. Please free up space.",
  },
  project_name_required: { de: "Bitte geben Sie einen Namen ein.", en: "Please enter a name." },
  project_name_taken: {
    de: "Sie haben bereits ein Projekt mit diesem Namen.",
    en: "You already have a project with this name.",
  },
  project_item_limit: {
    de: "Ein Projekt fasst höchstens 2.000 Positionen. Bitte legen Sie für weitere ein zweites Projekt an.",
    en: "A project holds at most 2,000 items. Please create a second project for the rest.",
  },
  project_limit_reached: {
    de: "Sie können höchstens 5.000 Projekte anlegen. Bitte löschen Sie zuerst eines.",
    en: "You can have at most 5,000 projects. Please delete one first.",
  },
  project_not_synced: {
    de: "Das Projekt ist nicht synchronisiert. Bitte beachten Sie zuerst den Hinweis über den Positionen.",
    en: "The project is not synced. Please deal with the notice above its items first.",
  },
  unknown_variant: {
    de: "Ein Artikel fehlt im Katalog auf diesem Gerät. Bitte aktualisieren Sie den Katalog.",
    en: "An article is missing from the catalog on this device. Please refresh the catalog.",
  },
  not_found: { de: "Dieser Eintrag ist nicht mehr vorhanden.", en: "This entry no longer exists." },
  address_limit_reached: {
    de: "Ihre Firma hat die Höchstzahl an Adressen erreicht. Bitte löschen Sie zuerst eine.",
    en: "Your company has reached the maximum number of addresses. Please delete one first.",
  },
  invalid_authorization_code: {
    de: "Diese Anmeldung gilt nicht mehr. Bitte melden Sie sich mit Ihrem Passwort an.",
    en: "This sign-in is no longer valid. Please sign in with your password.",
  },
  invalid_refresh_token: { de: "Bitte melden Sie sich erneut an.", en: "Please sign in again." },
  approval_required: { de: "Ihr Konto ist noch nicht freigeschaltet.", en: "Your account has not been approved yet." },
} satisfies Messages;
