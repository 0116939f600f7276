import { createTestDevice } from "../../../../dev/testing/createTestDevice";
import { disableAutomaticSync } from "../../../../dev/testing/disableAutomaticSync";
import { createRuntime } from "../../src/createRuntime";
import { readCatalogSyncState } from "../../src/modules/products/data/syncCatalog";
import { createProject, setProjectDetail } from "../../src/modules/projects/data/projectEdits";
import { readProjectSummaries } from "../../src/modules/projects/data/projectRows";
import { getCurrentContext } from "../../src/runtime/AppRuntime";
import { getErrorMessageKey } from "../../src/runtime/errorMessages";
import { server } from "../support/server";
import { invalidateAccessToken } from "../support/sessions";
import { fillDatabase, limitDatabaseSize, removeDatabaseSizeLimit } from "./storage";
import { addDownlights, createEditedDevice, fetchServerData, readLocalData, runAllSyncs } from "./userData";

test.each([
  ["cart", (context) => addDownlights(context, 2)],
  ["project", (context) => createProject(context, { name: "Hall" })],
])("a %s edit that does not fit is refused and changes nothing", async (_, applyEdit) => {
  const { context } = (await createEditedDevice()).device;
  await runAllSyncs(context);
  await fillDatabase(context.database);

  const messageKey = await applyEdit(context).catch(getErrorMessageKey);

  expect(messageKey).toBe("errors.storage_full");
  expect(await readLocalData(context)).toEqual({ quantities: [7], projectNames: ["Office"] });
});

test("an edit whose sync ran out of storage is sent when there is space again", async () => {
  const { user, device } = await createEditedDevice();
  const { context } = device;
  const [{ id: projectId }] = await readProjectSummaries(context.database, user.id);
  await setProjectDetail(disableAutomaticSync(context), { projectId, field: "notes", text: "x".repeat(5000) });
  await fillDatabase(context.database);
  expect(await context.runSync("projects").catch(getErrorMessageKey)).toBe("errors.storage_full");

  await removeDatabaseSizeLimit(context.database);
  await runAllSyncs(context);

  expect(await fetchServerData(user)).toEqual({ quantities: [7], projectNames: ["Office"] });
});

test("a catalog page that does not fit leaves the cursor where it was", async () => {
  const { context } = await createTestDevice(server, { isSynced: false });
  await limitDatabaseSize(context.database);

  const messageKey = await context.runSync("catalog").catch(getErrorMessageKey);

  expect(messageKey).toBe("errors.storage_full");
  expect(await readCatalogSyncState(context)).toEqual({});
});

test("a launch with full storage restores the user and the unsent edits", async () => {
  const { user, device } = await createEditedDevice();
  await fillDatabase(device.context.database);

  const context = getCurrentContext(await createRuntime(device.services));

  expect(context.ownerId).toBe(user.id);
  expect(await readLocalData(context)).toEqual({ quantities: [7], projectNames: ["Office"] });
});

test("refreshed tokens that cannot be stored do not end the session", async () => {
  const { user, device } = await createEditedDevice();
  await invalidateAccessToken(device.context);
  jest.spyOn(device.services.secureStorage, "writeValue").mockRejectedValueOnce(new Error("ENOSPC"));
  await expect(device.context.runSync("cart")).rejects.toThrow("ENOSPC");

  await runAllSyncs(device.context);

  expect(await fetchServerData(user)).toEqual({ quantities: [7], projectNames: ["Office"] });
});
