import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { createProduct, storeCatalog } from "../../../../tests/support/catalogFactory";
import { findVariant } from "../../../../tests/support/localCatalog";
import { addArticle, readHistoryTexts } from "../../../../tests/support/projects";
import { server } from "../../../../tests/support/server";
import { addToCart } from "../../cart/data/cartEdits";
import { readCartLines } from "../../cart/data/cartLines";
import { addProjectItems } from "./addProjectItems";
import {
  moveItemsToRoom,
  removeItem,
  restoreItem,
  setItemQuantity,
  setItemVariant,
  updateProjectPrices,
} from "./itemEdits";
import { moveProjectToCart } from "./moveProjectToCart";
import { createProject, deleteProject, duplicateProject, setProjectDetail, setProjectStatus } from "./projectEdits";
import { readProjectNames, requireProject, storeProject } from "./projectRows";
import { readProjectView } from "./readProjectView";

let context;
let projectId;
let itemId;

const readItems = async (id = projectId) => (await readProjectView(context, id)).content.items;
const readNames = () => readProjectNames(context.database, context.ownerId);
const readLatestEntry = async (language = "en") => (await readHistoryTexts(context, projectId, language))[0];

beforeEach(async () => {
  ({ context } = await createTestDevice(server, { isSynced: false }));
  await storeCatalog(context, [
    createProduct("DL-1", { listPrice: "80.00", specs: { wattage: { value: 14, unit: "W" } } }),
    createProduct("PN-1", { listPrice: "45.50" }),
    createProduct("OLD-1", { active: false }),
  ]);
  projectId = await createProject(context, { name: "Büro" });
  await addArticle(context, projectId, "DL-1", 3, "Corridor");
  [{ id: itemId }] = await readItems();
});

describe("with 5,000 projects", () => {
  beforeEach(async () => {
    const project = await requireProject(context.database, context.ownerId, projectId);
    await context.writeData([], async (transaction) => {
      for (let index = 1; index < 5000; index++) {
        await storeProject(transaction, context.ownerId, { ...project, id: String(index) });
      }
    });
  });

  test.each([
    ["a new project", () => createProject(context, { name: "Hall" })],
    ["a duplicate", () => duplicateProject(context, projectId)],
  ])("%s is refused", async (_, addProject) => {
    await expect(addProject()).rejects.toMatchObject({ code: "project_limit_reached" });
  });

  test("a deletion allows a new project", async () => {
    await deleteProject(context, projectId);

    await createProject(context, { name: "Hall" });

    expect(await readNames()).toContain("Hall");
  });
});

describe("names", () => {
  test.each([
    ["  ", "project_name_required"],
    [" BÜRO ", "project_name_taken"],
    ["Bu\u0308ro", "project_name_taken"],
  ])("%j is refused with %s", async (name, code) => {
    await expect(createProject(context, { name })).rejects.toMatchObject({ code });
  });

  test("a project cannot be renamed to the name of another one", async () => {
    await createProject(context, { name: "Hall" });

    await expect(setProjectDetail(context, { projectId, field: "name", text: "hall" })).rejects.toMatchObject({
      code: "project_name_taken",
    });
  });

  test("a project can change the case of its own name", async () => {
    await setProjectDetail(context, { projectId, field: "name", text: " BÜRO " });

    expect(await readNames()).toEqual(["BÜRO"]);
  });

  test("deleting a project releases its name", async () => {
    await deleteProject(context, projectId);
    await createProject(context, { name: "büro" });

    expect(await readNames()).toEqual(["büro"]);
  });

  test("the suffix of a duplicate fits into 80 characters without splitting an emoji", async () => {
    await duplicateProject(context, await createProject(context, { name: `${"x".repeat(75)}💡abc` }));

    expect(await readNames()).toContain(`${"x".repeat(75)} (2)`);
  });
});

describe("items", () => {
  test("each room has a subtotal and a connected load, and items without a room come last", async () => {
    await addArticle(context, projectId, "DL-1", 1);
    await addArticle(context, projectId, "PN-1", 2, "Kitchen");

    expect((await readProjectView(context, projectId)).rooms).toMatchObject([
      { room: "Corridor", netCents: 24000, loadWatts: 42 },
      { room: "Kitchen", netCents: 9100, loadWatts: 0 },
      { room: null, netCents: 8000, loadWatts: 14 },
    ]);
  });

  test("adding a variant to its room again raises the quantity, whatever the case of the room", async () => {
    await addArticle(context, projectId, "DL-1", 2, " corridor");

    expect(await readItems()).toMatchObject([{ quantity: 5, room: "Corridor" }]);
  });

  test("an addition that would exceed 9,999 becomes a second item", async () => {
    await addArticle(context, projectId, "DL-1", 9999, "Corridor");

    expect(await readItems()).toMatchObject([{ quantity: 3 }, { quantity: 9999 }]);
  });

  test("item 2,001 is refused", async () => {
    const lines = Array.from({ length: 1999 }, () => ({ variantId: "PN-1", quantity: 9999 }));
    await addProjectItems(context, { projectId, room: null, lines });

    await expect(addArticle(context, projectId, "DL-1")).rejects.toMatchObject({ code: "project_item_limit" });
    expect(await readItems()).toHaveLength(2000);
  });

  test("a project is not created when its first item is refused", async () => {
    const fields = { name: "Hall", room: null, lines: [{ variantId: "unknown", quantity: 1 }] };

    await expect(addProjectItems(context, fields)).rejects.toMatchObject({ code: "unknown_variant" });
    expect(await readNames()).toEqual(["Büro"]);
  });

  test("another variant brings its price and keeps quantity and room", async () => {
    await setItemVariant(context, { projectId, itemId, variant: await findVariant(context, "PN-1") });

    expect(await readItems()).toEqual([
      { id: itemId, variantId: "PN-1", quantity: 3, room: "Corridor", unitPriceSnapshot: 4550 },
    ]);
    expect(await readLatestEntry()).toBe("Variant DL-1 → PN-1");
  });

  test("a restored item returns to its index", async () => {
    await addArticle(context, projectId, "PN-1");
    const previousItems = await readItems();
    await removeItem(context, { projectId, itemId });

    await restoreItem(context, { projectId, itemId, previousItems });

    expect(await readItems()).toEqual(previousItems);
  });

  test("a duplicate is a draft with the same items and a history of its own", async () => {
    await setProjectStatus(context, { projectId, status: "ordered" });

    const duplicateId = await duplicateProject(context, projectId);

    expect((await readProjectView(context, duplicateId)).content).toMatchObject({
      name: "Büro (2)",
      status: "draft",
      items: [{ variantId: "DL-1", quantity: 3, room: "Corridor" }],
    });
    expect(await readHistoryTexts(context, duplicateId)).toEqual(["Created as a copy of “Büro”"]);
  });

  test("moving to the cart merges all rooms with the cart and leaves out discontinued items", async () => {
    await addToCart(context, [{ variantId: "DL-1", quantity: 10 }]);
    await addArticle(context, projectId, "DL-1", 2, "Kitchen");
    await addArticle(context, projectId, "OLD-1", 4);

    const { unavailable } = await moveProjectToCart(context, projectId);

    expect(await readCartLines(context.database, context.ownerId)).toEqual([{ variantId: "DL-1", quantity: 15 }]);
    expect(unavailable).toEqual([{ variantId: "OLD-1", quantity: 4 }]);
    expect(await readItems()).toHaveLength(3);
  });
});

describe("after a price change", () => {
  beforeEach(() => storeCatalog(context, [createProduct("DL-1", { listPrice: "84.00" })]));

  test("the item keeps its snapshot and is flagged", async () => {
    expect(await readProjectView(context, projectId)).toMatchObject({
      changedPriceCount: 1,
      rooms: [{ netCents: 24000, items: [{ unitPriceSnapshot: 8000, changedPriceCents: 8400 }] }],
    });
  });

  test("updating the prices replaces the snapshot and is logged", async () => {
    await updateProjectPrices(context, projectId);

    expect(await readItems()).toMatchObject([{ unitPriceSnapshot: 8400 }]);
    expect(await readLatestEntry()).toBe("Prices updated, net €240.00 → €252.00");
  });
});

describe("history", () => {
  test.each([
    ["Quantity 3 → 5", () => setItemQuantity(context, { projectId, itemId, quantity: 5 })],
    ["Room Corridor → No room", () => moveItemsToRoom(context, { projectId, itemIds: [itemId], room: " " })],
    ["3 removed", () => removeItem(context, { projectId, itemId })],
    ["Status Draft → Archived", () => setProjectStatus(context, { projectId, status: "archived" })],
    [
      "Site address – → Quay 1, Kiel",
      () => setProjectDetail(context, { projectId, field: "site", text: "Quay 1\nKiel" }),
    ],
    ["Notes changed", () => setProjectDetail(context, { projectId, field: "notes", text: "Call first" })],
    ["1 item moved to the cart", () => moveProjectToCart(context, projectId)],
  ])("an edit logs %j", async (expectedText, applyEdit) => {
    await applyEdit();

    expect(await readHistoryTexts(context, projectId)).toEqual([expectedText, "3 added", "Project created"]);
  });

  test("an entry is read in the viewer's language", async () => {
    await setItemQuantity(context, { projectId, itemId, quantity: 5 });

    expect(await readLatestEntry("de")).toBe("Menge 3 → 5");
  });

  test("an edit that changes nothing is not logged", async () => {
    await setItemQuantity(context, { projectId, itemId, quantity: 3 });
    await updateProjectPrices(context, projectId);

    expect(await readHistoryTexts(context, projectId)).toEqual(["3 added", "Project created"]);
  });
});
