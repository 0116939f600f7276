import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import * as fc from "fast-check";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { disableAutomaticSync } from "../../../../../../dev/testing/disableAutomaticSync";
import { PANEL } from "../../../../../../dev/testing/seedValues";
import { fetchServerProjects, fetchVariantIds } from "../../../../../../dev/testing/serverProjects";
import { server } from "../../../../tests/support/server";
import { createRuntime } from "../../../createRuntime";
import { countUnsyncedRecords } from "../../../database/changeQueue";
import { getCurrentContext } from "../../../runtime/AppRuntime";
import { createSyncedProject, getConflictKind } from "../lib/reconcileProject";
import { convertProjectResponse } from "./projectApi";
import { createProject, deleteProject } from "./projectEdits";
import { findProject, readProjectSummaries } from "./projectRows";
import { resolveConflict } from "./resolveConflict";
import { editProject } from "./saveProjectEdit";

const SEED = 20270108;
const RUN_COUNT = 20;
const TIMEOUT_MS = 300_000;
const LOSSLESS_RESOLUTIONS = { edited: "both", deletedLocally: "server", deletedOnServer: "local" };

let variantId;

/** Each edit writes a unique number, its marker, as a quantity or as the notes. */
const EDITS = {
  addItem: ({ items }, marker) => ({
    items: [...items, { id: randomUUID(), variantId, quantity: marker, room: null, unitPriceSnapshot: 4550 }],
  }),
  setQuantity: ({ items }, marker) => ({
    items: items.map((item, index) => (index === 0 ? { ...item, quantity: marker } : item)),
  }),
  removeItem: ({ items }) => ({ items: items.slice(1) }),
  setNotes: (_, marker) => ({ notes: String(marker) }),
  logExport: () => ({ action: { kind: "pdfExported" } }),
};

const action = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS), "addItem", "create", "delete", "resolveConflicts", "restart"),
  projectIndex: fc.nat(3),
});
const networkMode = fc.constantFrom("online", "online", "online", "offline", "losingResponses");
const step = fc.record({
  deviceIndex: fc.nat(1),
  action,
  sync: fc.option(
    fc.record({ firstMode: networkMode, laterMode: networkMode, concurrentAction: fc.option(action, { freq: 2 }) }),
    { freq: 3 },
  ),
});

function listMarkers({ items, notes }) {
  return [...items.map((item) => item.quantity), ...(notes ? [Number(notes)] : [])];
}

async function readProjects({ database, ownerId }) {
  const summaries = await readProjectSummaries(database, ownerId);
  return sortByName(await Promise.all(summaries.map(({ id }) => findProject(database, ownerId, id))));
}

function sortByName(projects) {
  return projects.sort((left, right) => left.content.name.localeCompare(right.content.name));
}

/** Records the markers that must survive: all except those that the user overwrote or deleted while seeing them. */
class MarkerModel {
  markerCount = 0;
  expectedMarkers = new Set();
  /** A conflict showed these, so the user may have kept them although the other device had removed them. */
  conflictMarkers = new Set();

  recordEdit(markersBefore, markersAfter) {
    for (const marker of markersBefore) if (!markersAfter.includes(marker)) this.expectedMarkers.delete(marker);
    for (const marker of markersAfter) if (!markersBefore.includes(marker)) this.expectedMarkers.add(marker);
  }
}

async function resolveConflicts(model, context) {
  for (const project of await readProjects(context)) {
    if (project.syncState !== "conflict") continue;
    const shownMarkers = [project, project.serverCopy].flatMap((copy) => listMarkers(copy.content));
    for (const marker of shownMarkers) model.conflictMarkers.add(marker);
    await resolveConflict(context, {
      projectId: project.id,
      resolution: LOSSLESS_RESOLUTIONS[getConflictKind(project)],
    });
  }
}

async function runAction(model, device, { name, projectIndex }) {
  const { context } = device;
  const projects = await readProjects(context);
  const project = projects[projectIndex % projects.length];

  if (name === "restart") {
    context.closeContext();
    device.context = disableAutomaticSync(getCurrentContext(await createRuntime(context.services)));
  } else if (name === "resolveConflicts" || project?.isDeleted) {
    await resolveConflicts(model, context);
  } else if (name === "create" || !project) {
    if (!projects.some(({ content }) => content.name === "Hall")) await createProject(context, { name: "Hall" });
  } else if (name === "delete") {
    model.recordEdit(listMarkers(project.content), []);
    await deleteProject(context, project.id);
  } else {
    await editProject(context, project.id, (content) => {
      const edit = EDITS[name](content, ++model.markerCount);
      model.recordEdit(listMarkers(content), listMarkers({ ...content, ...edit }));
      return edit;
    });
  }
}

/** firstMode applies to the first request, and concurrentAction runs while that request is in flight. */
async function runFaultySync(model, device, { firstMode, laterMode, concurrentAction }) {
  const { network } = device.context.services;
  network.setMode(firstMode);
  const syncRun = device.context.runSync("projects").catch((error) => expect(error.name).toBe("NetworkError"));
  await setImmediate();
  network.setMode(laterMode);
  if (concurrentAction) await runAction(model, device, concurrentAction);
  await syncRun;
  network.setMode("online");
}

async function syncDevices(devices) {
  for (const { context } of [...devices, ...devices]) await context.runSync("projects");
}

async function checkScenario(steps) {
  const user = await server.createUser("pending");
  const createDevice = async () => ({
    context: disableAutomaticSync((await createTestDevice(server, { user, isSynced: false })).context),
  });
  const devices = [await createDevice(), await createDevice()];
  const model = new MarkerModel();
  await createProject(devices[0].context, { name: "Office" });
  await syncDevices(devices);

  for (const { deviceIndex, action, sync } of steps) {
    await runAction(model, devices[deviceIndex], action);
    if (sync) await runFaultySync(model, devices[deviceIndex], sync);
  }
  await syncDevices(devices);
  // One device's resolution can conflict with the other's.
  for (const { context } of [...devices, ...devices]) {
    await resolveConflicts(model, context);
    await syncDevices(devices);
  }

  const serverProjects = sortByName((await fetchServerProjects(user)).map(convertProjectResponse));
  for (const { context } of devices) {
    expect(await readProjects(context)).toEqual(serverProjects.map(createSyncedProject));
    expect(await countUnsyncedRecords(context.database, context.ownerId)).toBe(0);
  }
  const { expectedMarkers, conflictMarkers } = model;
  const markers = serverProjects.flatMap((project) => listMarkers(project.content));
  const lostMarkers = [...expectedMarkers].filter((marker) => !markers.includes(marker));
  const restoredMarkers = markers.filter((marker) => !expectedMarkers.has(marker) && !conflictMarkers.has(marker));
  expect({ lostMarkers, restoredMarkers }).toEqual({ lostMarkers: [], restoredMarkers: [] });
}

test(
  "random edits, disconnects, lost responses and restarts on two devices lose no edit",
  async () => {
    variantId = (await fetchVariantIds(await server.createUser("pending"))).get(PANEL.articleNo);

    await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 30 }), checkScenario), {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    });
  },
  TIMEOUT_MS,
);
