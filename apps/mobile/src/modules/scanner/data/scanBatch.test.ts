import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { createProduct, storeCatalog } from "../../../../tests/support/catalogFactory";
import { server } from "../../../../tests/support/server";
import { signInAs } from "../../../../tests/support/sessions";
import { readCartLines } from "../../cart/data/cartLines";
import { createProject, deleteProject } from "../../projects/data/projectEdits";
import { readProjectNames, requireProject } from "../../projects/data/projectRows";
import {
  addToBatch,
  moveBatchLinesToProject,
  moveBatchToCart,
  moveBatchToProject,
  readBatch,
  setBatchQuantities,
} from "./scanBatch";

let device;

beforeEach(async () => {
  device = await createTestDevice(server, { isSynced: false });
  await storeCatalog(device.context, [createProduct("SP-1"), createProduct("SP-2", { listPrice: "45.50" })]);
});

const addLine = (variantId, quantity, target?) => addToBatch(device.context, target, { variantId, quantity });
const formatLines = (lines) => lines.map(({ variantId, quantity }) => `${quantity} × ${variantId}`);

async function readBatchLines(target?) {
  return formatLines((await readBatch(device.context.database, device.context.ownerId, target)).lines);
}

async function createTarget() {
  return { projectId: await createProject(device.context, { name: "Office" }), room: "Corridor" };
}

test("a repeated variant increases its line and keeps its index", async () => {
  await addLine("SP-2", 1);
  await addLine("SP-1", 1);
  await addLine("SP-2", 6);

  expect(await readBatchLines()).toEqual(["7 × SP-2", "1 × SP-1"]);
});

test("a quantity is limited to 9999", async () => {
  await addLine("SP-1", 9998);

  expect(await addLine("SP-1", 6)).toEqual({ previousQuantity: 9998, newQuantity: 9999 });
});

test("a quantity of 0 removes the line", async () => {
  await addLine("SP-1", 3);

  await setBatchQuantities(device.context, undefined, [{ variantId: "SP-1", quantity: 0 }]);

  expect(await readBatchLines()).toEqual([]);
});

describe("a line that was discontinued after its scan", () => {
  beforeEach(async () => {
    await addLine("SP-1", 3);
    await addLine("SP-2", 2);
    await storeCatalog(device.context, [createProduct("SP-1", { active: false })]);
  });

  test("is not part of the total", async () => {
    expect((await readBatch(device.context.database, "guest", undefined)).netCents).toBe(9100);
  });

  test("stays in the batch when the others move to the cart", async () => {
    await moveBatchToCart(device.context);

    expect(formatLines(await readCartLines(device.context.database, "guest"))).toEqual(["2 × SP-2"]);
    expect(await readBatchLines()).toEqual(["3 × SP-1"]);
  });
});

describe("a move from the Scan tab to a new project", () => {
  const addition = { name: "Hall", room: null, lines: [{ variantId: "SP-2", quantity: 3 }] };

  beforeEach(() => addLine("SP-2", 3));

  test("leaves the lines only in the project", async () => {
    const projectId = await moveBatchLinesToProject(device.context, addition);

    const { content } = await requireProject(device.context.database, "guest", projectId);
    expect(formatLines(content.items)).toEqual(["3 × SP-2"]);
    expect(await readBatchLines()).toEqual([]);
  });

  test.each(["DELETE ON scan_batch_lines", "UPDATE ON projects"])(
    "changes nothing when %s fails",
    async (operation) => {
      const sql = `CREATE TRIGGER write_failure BEFORE ${operation} BEGIN SELECT RAISE(ABORT, 'disk is full'); END`;
      await device.context.writeData([], (transaction) => transaction.runStatement(sql));

      await expect(moveBatchLinesToProject(device.context, addition)).rejects.toMatchObject({
        message: "disk is full",
      });
      expect(await readProjectNames(device.context.database, "guest")).toEqual([]);
      expect(await readBatchLines()).toEqual(["3 × SP-2"]);
    },
  );
});

describe("the batch of a project room", () => {
  test("is separate from the other batches", async () => {
    const target = await createTarget();

    await addLine("SP-1", 3, target);

    expect(await readBatchLines({ ...target, room: "Kitchen" })).toEqual([]);
    expect(await readBatchLines()).toEqual([]);
  });

  test("moves into that room", async () => {
    const target = await createTarget();
    await addLine("SP-2", 3, target);

    await moveBatchToProject(device.context, target);

    const { content } = await requireProject(device.context.database, "guest", target.projectId);
    expect(content.items).toMatchObject([{ variantId: "SP-2", quantity: 3, room: "Corridor" }]);
    expect(await readBatchLines(target)).toEqual([]);
  });

  test("is kept when the move fails", async () => {
    const target = await createTarget();
    await addLine("SP-2", 3, target);
    await deleteProject(device.context, target.projectId);

    await expect(moveBatchToProject(device.context, target)).rejects.toMatchObject({ name: "RuleError" });
    expect(await readBatchLines(target)).toEqual(["3 × SP-2"]);
  });
});

test("on sign-in, the guest's batch is added to the one that an expired session left", async () => {
  const user = await server.createUser();
  await addToBatch({ ...device.context, ownerId: user.id }, undefined, { variantId: "SP-1", quantity: 4 });
  await addLine("SP-1", 3);
  await addLine("SP-2", 2);

  await signInAs(device, user);

  expect(await readBatchLines()).toEqual(["7 × SP-1", "2 × SP-2"]);
  expect((await readBatch(device.context.database, "guest", undefined)).lines).toEqual([]);
});
