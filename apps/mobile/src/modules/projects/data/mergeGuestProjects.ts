import { GUEST_OWNER_ID } from "../../../database/owners";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import { findUnusedName } from "../lib/projectTexts";
import { type OwnerContext, queueProjectChange } from "./projectQueue";
import { readProjectNames, readProjectSummaries, requireProject } from "./projectRows";
import { saveProjectEdit } from "./saveProjectEdit";

/** Moves the guest's projects and their histories to the user who signs in. A name in use gets a suffix. */
export async function mergeGuestProjects(transaction: SqlConnection, userContext: OwnerContext): Promise<void> {
  const { ownerId } = userContext;
  for (const guestProject of await readProjectSummaries(transaction, GUEST_OWNER_ID)) {
    const { id } = guestProject;
    const name = findUnusedName(guestProject.name, await readProjectNames(transaction, ownerId));
    const parameters = [ownerId, GUEST_OWNER_ID, id];
    await transaction.runStatement("UPDATE projects SET owner_id = ? WHERE owner_id = ? AND id = ?", parameters);
    await transaction.runStatement(
      "UPDATE project_events SET owner_id = ? WHERE owner_id = ? AND project_id = ?",
      parameters,
    );
    await saveProjectEdit(transaction, userContext, await requireProject(transaction, ownerId, id), { name });
    await queueProjectChange(transaction, userContext, id);
  }
}
