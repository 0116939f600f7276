export const PROJECT_STATUSES = ["draft", "quoted", "ordered", "archived"] as const;
/** In characters. The server has the same limits. */
export const MAX_TEXT_LENGTHS = { name: 80, clientName: 200, site: 500, notes: 5000, room: 80 };
/** Per owner, including archived projects. The server has the same limit. */
export const MAX_PROJECT_COUNT = 5000;

export type ProjectStatus = (typeof PROJECT_STATUSES)[number];
/** rejected: the server refused the local copy, which is sent again after an edit or a retry. */
export type SyncState = "local" | "synced" | "conflict" | "rejected";

export interface ProjectLine {
  variantId: string;
  quantity: number;
}

export interface ProjectItem extends ProjectLine {
  id: string;
  room: string | null;
  /** In cents. */
  unitPriceSnapshot: number;
}

export interface ProjectDetails {
  name: string;
  clientName: string;
  site: string;
  notes: string;
}

/** Everything that a user edits. */
export interface ProjectContent extends ProjectDetails {
  status: ProjectStatus;
  items: ProjectItem[];
}

/** One state of a project, on this device or on the server. */
export interface ProjectCopy {
  id: string;
  content: ProjectContent;
  isDeleted: boolean;
  /** For the local copy, the server's revision on which it is based: 0 until the server has the project. */
  revision: number;
  isShared: boolean;
  updatedAt: string;
}

export interface Project extends ProjectCopy {
  syncState: SyncState;
  /** The server's error code. It applies only while syncState is rejected. */
  rejectionCode?: string;
  /** The server's content at revision, kept while the local copy has unsynced changes. */
  baseContent: ProjectContent | null;
  /** A later revision that must not overwrite the unsynced changes. */
  serverCopy: ProjectCopy | null;
}

export function calculateLineCents(item: ProjectItem): number {
  return item.unitPriceSnapshot * item.quantity;
}

export function calculateNetCents(items: ProjectItem[]): number {
  return items.reduce((sum, item) => sum + calculateLineCents(item), 0);
}

/** A deleted project reappears when its deletion conflicts with an edit. */
export function isProjectVisible(project: Project): boolean {
  return !project.isDeleted || project.syncState === "conflict";
}
