import { randomUUID } from "node:crypto";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { disableAutomaticSync } from "../../../../../../dev/testing/disableAutomaticSync";
import { createServerProject, fetchServerProjects } from "../../../../../../dev/testing/serverProjects";
import { readHistoryTexts, readSyncStates } from "../../../../tests/support/projects";
import { server } from "../../../../tests/support/server";
import { signInAs } from "../../../../tests/support/sessions";
import { createRuntime } from "../../../createRuntime";
import { getCurrentContext } from "../../../runtime/AppRuntime";
import { listConflictDifferences } from "../lib/reconcileProject";
import { removeItem, setItemQuantity } from "./itemEdits";
import { createProject, deleteProject, setProjectDetail } from "./projectEdits";
import { readProjectView } from "./readProjectView";
import { resolveConflict, retryRejectedProject } from "./resolveConflict";
import { editProject } from "./saveProjectEdit";
import { shareProjectLink } from "./shareLinks";

let user;
let phone;
let tablet;
let projectId;
let itemId;

const setQuantity = (context, quantity) => setItemQuantity(context, { projectId, itemId, quantity });

async function createContext() {
  return disableAutomaticSync((await createTestDevice(server, { user, isSynced: false })).context);
}

async function syncInOrder(...contexts) {
  for (const context of contexts) await context.runSync("projects");
}

async function syncWithFault(context, networkMode) {
  context.services.network.setMode(networkMode);
  await expect(context.runSync("projects")).rejects.toMatchObject({ name: "NetworkError" });
  context.services.network.setMode("online");
}

/** Returns the quantity of each project's first item by project name. */
async function fetchServerQuantities() {
  return Object.fromEntries((await fetchServerProjects(user)).map(({ name, items }) => [name, items[0].quantity]));
}

async function addUnknownVariant(context) {
  const item = { id: randomUUID(), variantId: randomUUID(), quantity: 1, room: null, unitPriceSnapshot: 100 };
  await editProject(context, projectId, ({ items }) => ({ items: [...items, item] }));
  return item.id;
}

beforeEach(async () => {
  user = await server.createUser();
  const project = await createServerProject(user);
  [projectId, itemId] = [project.id, project.items[0].id];
  [phone, tablet] = [await createContext(), await createContext()];
  await syncInOrder(phone, tablet);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("an edit reaches the other device with its history", async () => {
  await setQuantity(phone, 5);

  await syncInOrder(phone, tablet);

  expect((await readProjectView(tablet, projectId)).content.items[0].quantity).toBe(5);
  expect(await readHistoryTexts(tablet, projectId)).toEqual(["Quantity 3 → 5"]);
});

test("unsent edits collapse into one request", async () => {
  for (const quantity of [4, 5, 6]) await setQuantity(phone, quantity);

  await syncInOrder(phone);

  expect(phone.services.network.requests.filter((request) => request === "PUT /projects")).toHaveLength(1);
  expect(await fetchServerQuantities()).toEqual({ "Office 2F": 6 });
});

test("a history that exceeds one request and one page arrives in full", async () => {
  await editProject(phone, projectId, ({ items }) => ({
    items: [...items, ...Array.from({ length: 1200 }, () => ({ ...items[0], id: randomUUID() }))],
  }));

  await syncInOrder(phone, tablet);

  expect(await readHistoryTexts(tablet, projectId)).toHaveLength(1200);
});

test("the queue survives a restart", async () => {
  await setQuantity(phone, 5);
  await syncWithFault(phone, "offline");
  phone.closeContext();

  await syncInOrder(getCurrentContext(await createRuntime(phone.services)));

  expect(await fetchServerQuantities()).toEqual({ "Office 2F": 5 });
});

test("an edit after a lost response is not a conflict", async () => {
  await setQuantity(phone, 5);
  await syncWithFault(phone, "losingResponses");
  await setQuantity(phone, 6);

  await syncInOrder(phone);

  expect(await readSyncStates(phone)).toEqual({ "Office 2F": "synced" });
  expect(await fetchServerQuantities()).toEqual({ "Office 2F": 6 });
});

test("another device's edit of a change whose response was lost is not a conflict", async () => {
  await setQuantity(phone, 5);
  await syncWithFault(phone, "losingResponses");
  await syncInOrder(tablet);
  await setQuantity(tablet, 8);

  await syncInOrder(tablet, phone);

  expect(await readProjectView(phone, projectId)).toMatchObject({
    syncState: "synced",
    content: { items: [{ quantity: 8 }, { quantity: 2 }] },
  });
});

test("a rejected change does not block another project", async () => {
  await addUnknownVariant(phone);
  await createProject(phone, { name: "Hall" });

  await syncInOrder(phone);

  expect(await readSyncStates(phone)).toEqual({ "Office 2F": "rejected", Hall: "synced" });
});

test("a rejected project is sent again after an edit", async () => {
  const unknownItemId = await addUnknownVariant(phone);
  await setQuantity(phone, 5);
  await syncInOrder(phone);

  await removeItem(phone, { projectId, itemId: unknownItemId });
  await syncInOrder(phone);

  expect(await fetchServerQuantities()).toEqual({ "Office 2F": 5 });
});

test("a rejected project is sent again after a retry", async () => {
  const refusal = Response.json(
    { error: { code: "validation_failed", message: "project is invalid" } },
    { status: 422 },
  );
  await setQuantity(phone, 5);
  jest.spyOn(globalThis, "fetch").mockResolvedValueOnce(refusal);
  await syncInOrder(phone);
  expect(await readSyncStates(phone)).toEqual({ "Office 2F": "rejected" });

  await retryRejectedProject(phone, projectId);
  await syncInOrder(phone);

  expect(await fetchServerQuantities()).toEqual({ "Office 2F": 5 });
});

test("a pulled item has no projectId, which a duplicate would inherit", async () => {
  const [item] = (await readProjectView(phone, projectId)).content.items;

  expect(Object.keys(item)).toEqual(["id", "variantId", "quantity", "room", "unitPriceSnapshot"]);
});

test("the same name created on two devices gets a suffix", async () => {
  await createProject(phone, { name: "Hall" });
  await createProject(tablet, { name: "hall" });

  await syncInOrder(phone, tablet);

  expect(await readSyncStates(tablet)).toEqual({ "Office 2F": "synced", Hall: "synced", "hall (2)": "synced" });
});

test("a name that one offline edit released and the next one took gets no suffix", async () => {
  const hallId = await createProject(phone, { name: "Hall" });
  await setProjectDetail(phone, { projectId, field: "name", text: "Old office" });
  await setProjectDetail(phone, { projectId: hallId, field: "name", text: "Office 2F" });

  await syncInOrder(phone);

  expect(await readSyncStates(phone)).toEqual({ "Office 2F": "synced", "Old office": "synced" });
});

test("a deletion reaches the other device", async () => {
  await deleteProject(phone, projectId);

  await syncInOrder(phone, tablet);

  expect(await readSyncStates(tablet)).toEqual({});
});

test("a guest's project joins the account with a suffix and its history", async () => {
  const device = await createTestDevice(server, { isSynced: false });
  const guestProjectId = await createProject(device.context, { name: "Office 2F" });

  await signInAs(device, user);
  await syncInOrder(device.context, tablet);

  expect(await readHistoryTexts(tablet, guestProjectId)).toEqual([
    "Project name Office 2F → Office 2F (2)",
    "Project created",
  ]);
});

test("sharing a link sends the unsynced edits first", async () => {
  await setQuantity(phone, 5);

  await shareProjectLink(phone, projectId);

  expect(await fetchServerQuantities()).toEqual({ "Office 2F": 5 });
});

test("the same edit on both devices is not a conflict", async () => {
  await setQuantity(phone, 5);
  await setQuantity(tablet, 5);

  await syncInOrder(tablet, phone);

  expect(await readSyncStates(phone)).toEqual({ "Office 2F": "synced" });
});

test.each(["2001-01-01", "2099-01-01"])("an edit at the device time %s conflicts like any other", async (date) => {
  jest.useFakeTimers({ now: new Date(date) });
  await setQuantity(phone, 5);
  jest.useRealTimers();
  await setQuantity(tablet, 8);

  await syncInOrder(tablet, phone);

  expect(await readSyncStates(phone)).toEqual({ "Office 2F": "conflict" });
});

describe("after different edits on both devices", () => {
  beforeEach(async () => {
    await setQuantity(phone, 5);
    await setQuantity(tablet, 8);
    await syncInOrder(tablet, phone);
  });

  test("the conflict lists what differs", async () => {
    const differences = listConflictDifferences(await readProjectView(phone, projectId));

    expect(differences).toMatchObject([{ kind: "quantity", itemId, from: 5, to: 8 }]);
  });

  test("the project cannot be shared", async () => {
    await expect(shareProjectLink(phone, projectId)).rejects.toMatchObject({ code: "project_not_synced" });
  });

  test.each([
    ["local", { "Office 2F": 5 }],
    ["server", { "Office 2F": 8 }],
    ["both", { "Office 2F": 8, "Office 2F (2)": 5 }],
  ])("the resolution %s results in %j", async (resolution, expectedQuantities) => {
    await resolveConflict(phone, { projectId, resolution });
    await syncInOrder(phone);

    expect(await fetchServerQuantities()).toEqual(expectedQuantities);
  });

  test("keeping the local copy does not overwrite an edit that the user has not seen", async () => {
    await setQuantity(tablet, 9);
    await resolveConflict(phone, { projectId, resolution: "local" });

    await syncInOrder(tablet, phone);

    expect(await readSyncStates(phone)).toEqual({ "Office 2F": "conflict" });
  });
});

describe("after a deletion on the phone and an edit on the tablet", () => {
  beforeEach(async () => {
    await deleteProject(phone, projectId);
    await setQuantity(tablet, 8);
  });

  test.each([
    ["local", {}],
    ["server", { "Office 2F": 8 }],
  ])("the resolution %s on the phone results in %j", async (resolution, expectedQuantities) => {
    await syncInOrder(tablet, phone);
    expect(await readSyncStates(phone)).toEqual({ "Office 2F": "conflict" });

    await resolveConflict(phone, { projectId, resolution });
    await syncInOrder(phone);

    expect(await fetchServerQuantities()).toEqual(expectedQuantities);
  });

  test.each([
    ["local", { "Office 2F": 8 }],
    ["server", {}],
  ])("the resolution %s on the tablet results in %j", async (resolution, expectedQuantities) => {
    await syncInOrder(phone, tablet);
    expect(await readSyncStates(tablet)).toEqual({ "Office 2F": "conflict" });

    await resolveConflict(tablet, { projectId, resolution });
    await syncInOrder(tablet);

    expect(await fetchServerQuantities()).toEqual(expectedQuantities);
  });
});
