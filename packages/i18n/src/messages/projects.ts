import type { Messages } from "../language";

export const projects = {
  project: { de: "Projekt", en: "Project" },
  newProject: { de: "Neues Projekt", en: "New project" },
  searchPlaceholder: { de: "Projekt oder Kunde", en: "Project or client" },
  namePlaceholder: { de: "z. B. Büro 2. OG", en: "e.g. Office 2F" },
  optionalRoom: { de: "Raum (optional)", en: "Room (optional)" },
  roomPlaceholder: { de: "z. B. Flur", en: "e.g. Corridor" },
  addToProject: { de: "Zum Projekt hinzufügen", en: "Add to project" },
  add: { de: "Hinzufügen", en: "Add" },
  open: { de: "Öffnen", en: "Open" },
  linesAdded: {
    de: { one: "Zum Projekt hinzugefügt", other: "{{count}} Positionen zum Projekt hinzugefügt" },
    en: { one: "Added to the project", other: "{{count}} items added to the project" },
  },

  field_name: { de: "Projektname", en: "Project name" },
  field_room: { de: "Raum", en: "Room" },

  status_draft: { de: "Entwurf", en: "Draft" },
  status_quoted: { de: "Angeboten", en: "Quoted" },
  status_ordered: { de: "Bestellt", en: "Ordered" },
  status_archived: { de: "Archiviert", en: "Archived" },

  syncState_guest: { de: "Nur auf diesem Gerät", en: "On this device only" },
  syncState_local: { de: "Noch nicht synchronisiert", en: "Not synced yet" },
  syncState_synced: { de: "Synchronisiert", en: "Synced" },
  syncState_conflict: { de: "Konflikt", en: "Conflict" },
  syncState_rejected: { de: "Vom Server abgelehnt", en: "Rejected by the server" },
} satisfies Messages;
