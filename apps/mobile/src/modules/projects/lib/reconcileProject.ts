import type { Project, ProjectContent, ProjectCopy } from "./project";
import { diffContent, type ValueChange } from "./projectChanges";

function hasContent(copy: ProjectCopy, content: ProjectContent | null): boolean {
  return !copy.isDeleted && content !== null && diffContent(copy.content, content).length === 0;
}

export function createSyncedProject(serverCopy: ProjectCopy): Project {
  return { ...serverCopy, syncState: "synced", baseContent: null, serverCopy: null };
}

/** Returns localCopy as an unsynced edit of serverCopy, which it replaces when it is sent. */
export function rebaseProject(localCopy: ProjectCopy, serverCopy: ProjectCopy): Project {
  const { revision, isShared } = serverCopy;
  const baseContent = serverCopy.isDeleted ? null : serverCopy.content;
  return { ...localCopy, revision, isShared, syncState: "local", baseContent, serverCopy: null };
}

/**
 * Decides between a project with unsynced changes and a later revision. They conflict only when both changed the
 * content in different ways: an export or an undone edit adds events, but leaves the content as it was.
 */
export function reconcileProject(project: Project, serverCopy: ProjectCopy): Project {
  const areEqual = project.isDeleted ? serverCopy.isDeleted : hasContent(serverCopy, project.content);
  if (areEqual || hasContent(serverCopy, project.baseContent)) return rebaseProject(project, serverCopy);
  if (hasContent(project, project.baseContent)) return rebaseProject(serverCopy, serverCopy);
  return { ...project, syncState: "conflict", serverCopy };
}

export type ConflictKind = "edited" | "deletedLocally" | "deletedOnServer";

export function getConflictKind(project: Project): ConflictKind {
  if (project.isDeleted) return "deletedLocally";
  return project.serverCopy?.isDeleted ? "deletedOnServer" : "edited";
}

/** Compares the local copy with the server's. When one is deleted, it lists the edits that deleting would discard. */
export function listConflictDifferences({ content, isDeleted, baseContent, serverCopy }: Project): ValueChange[] {
  if (!serverCopy) return [];
  const commonContent = baseContent ?? content;
  if (serverCopy.isDeleted) return diffContent(commonContent, content);
  return diffContent(isDeleted ? commonContent : content, serverCopy.content);
}
