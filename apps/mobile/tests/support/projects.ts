import { getTranslator } from "@luxkontor/i18n";

import { DOWNLIGHT, PANEL } from "../../../../dev/testing/seedValues";
import { addProjectItems } from "../../src/modules/projects/data/addProjectItems";
import { createProject } from "../../src/modules/projects/data/projectEdits";
import { readProjectSummaries } from "../../src/modules/projects/data/projectRows";
import { readProjectHistory } from "../../src/modules/projects/data/readProjectHistory";
import { describeChange } from "../../src/modules/projects/lib/changeTexts";
import { findVariant } from "./localCatalog";

export async function addArticle(context, projectId: string, articleNo: string, quantity = 1, room = null) {
  const { id: variantId } = await findVariant(context, articleNo);
  await addProjectItems(context, { projectId, room, lines: [{ variantId, quantity }] });
}

/** Creates a project with 3 downlights in "Corridor" and 2 panels in "Meeting room", and returns its ID. */
export async function createOfficeProject(context, name = "Office 2F") {
  const projectId = await createProject(context, { name, clientName: "Muster GmbH" });
  await addArticle(context, projectId, DOWNLIGHT.articleNo, 3, "Corridor");
  await addArticle(context, projectId, PANEL.articleNo, 2, "Meeting room");
  return projectId;
}

/** Returns the entries of the History tab, newest first. */
export async function readHistoryTexts(context, projectId: string, language = "en") {
  const { entries, variants } = await readProjectHistory(context, projectId, 5000);
  return entries.map((entry) => describeChange(entry.change, variants, getTranslator(language)));
}

/** Returns the syncState of each listed project by name. */
export async function readSyncStates({ database, ownerId }) {
  const projects = await readProjectSummaries(database, ownerId);
  return Object.fromEntries(projects.map((project) => [project.name, project.syncState]));
}
