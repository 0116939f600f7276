import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createFakeServices } from "../../../../dev/fakes/createFakeServices";
import { openNodeDatabase } from "../../../../dev/fakes/nodeSqlDatabase";
import { createTestDevice } from "../../../../dev/testing/createTestDevice";
import { createRuntime } from "../../src/createRuntime";
import { countUnsyncedRecords } from "../../src/database/changeQueue";
import { migrateDatabase } from "../../src/database/migrateDatabase";
import { INITIAL_SCHEMA } from "../../src/database/migrations/001-initial/schema";
import { readCheckoutAttempt } from "../../src/modules/cart/data/checkoutAttempt";
import { getCurrentContext } from "../../src/runtime/AppRuntime";
import { fetchOrders } from "../support/carts";
import { server } from "../support/server";
import { confirmCheckout, createEditedDevice, fetchServerData, readLocalData } from "./userData";

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "luxkontor-sqlite-"));
});

afterEach(() => rmSync(directory, { recursive: true }));

/**
 * Calls runApp on a file copy of the device's database and suspends it forever just before the commit at commitIndex.
 * Returns a new connection to the files as they are at that moment, which is what a killed process leaves behind.
 */
async function killBeforeCommit(services, commitIndex, runApp) {
  const runningPath = path.join(directory, "running.db");
  const killedPath = path.join(directory, "killed.db");
  await (await services.openDatabase()).selectRows("VACUUM INTO ?", [runningPath]);
  const database = openNodeDatabase(runningPath);
  await database.selectRows("PRAGMA journal_mode = WAL");
  // With this cache size, SQLite writes uncommitted pages to the file.
  await database.selectRows("PRAGMA cache_size = 1");

  await new Promise((reportKill, reject) => {
    let commitCount = 0;
    const runTransaction = (task) =>
      database.runTransaction(async (transaction) => {
        const result = await task(transaction);
        if (commitCount++ === commitIndex) await new Promise(() => reportKill());
        return result;
      });
    runApp({ ...database, runTransaction }).then(
      () => reject(new Error(`commitIndex must be below ${commitCount}, got ${commitIndex}`)),
      reject,
    );
  });

  for (const suffix of ["", "-wal"]) copyFileSync(runningPath + suffix, killedPath + suffix);
  return openNodeDatabase(killedPath);
}

async function launchAndSync(services, database, syncNames) {
  const context = getCurrentContext(await createRuntime({ ...services, openDatabase: async () => database }));
  for (const name of syncNames) await context.runSync(name);
  return context;
}

/** Commit 0 is the migration check of the launch. Returns the context of the next launch, after its syncs. */
async function killDuringSync({ services }, syncNames, commitIndex) {
  const runApp = (database) => launchAndSync(services, database, syncNames);
  return runApp(await killBeforeCommit(services, commitIndex, runApp));
}

test.each([1, 2, 3, 4, 5, 6, 7])("a kill before commit %i of a sync applies each edit once", async (commitIndex) => {
  const { user, device } = await createEditedDevice();

  const context = await killDuringSync(device, ["cart", "projects"], commitIndex);

  expect(await fetchServerData(user)).toEqual({ quantities: [7], projectNames: ["Office"] });
  expect(await readLocalData(context)).toEqual({ quantities: [7], projectNames: ["Office"] });
  expect(await countUnsyncedRecords(context.database, user.id)).toBe(0);
});

test("a kill between the checkout response and its commit places one order", async () => {
  const { user, device } = await createEditedDevice();
  await confirmCheckout(device.context);

  const context = await killDuringSync(device, ["checkout"], 1);

  expect((await readCheckoutAttempt(context)).outcome.status).toBe("placed");
  expect(await fetchOrders(user)).toHaveLength(1);
});

test.each([1, 2])("a kill while catalog page %i is stored ends with the whole catalog", async (commitIndex) => {
  const sql = "SELECT id FROM variants ORDER BY id";
  const uninterruptedDevice = await createTestDevice(server);
  const device = await createTestDevice(server, { isSynced: false });

  const context = await killDuringSync(device, ["catalog"], commitIndex);

  expect(await context.database.selectRows(sql)).toEqual(await uninterruptedDevice.context.database.selectRows(sql));
});

test("a kill during the first migration does not prevent the next launch", async () => {
  const services = createFakeServices(server.apiUrl);
  const database = await killBeforeCommit(services, 0, migrateDatabase);

  const context = await launchAndSync(services, database, []);

  expect(await readLocalData(context)).toEqual({ quantities: [], projectNames: [] });
});

test("a kill during an upgrade that rewrites the change queue loses no edit", async () => {
  const { user, device } = await createEditedDevice();
  const upgrade = `
    CREATE TABLE previous_queue AS SELECT * FROM change_queue;
    DELETE FROM change_queue;
    ALTER TABLE change_queue ADD COLUMN priority INTEGER;
    INSERT INTO change_queue SELECT *, 0 FROM previous_queue;
    DROP TABLE previous_queue;`;
  const upgradeDatabase = (database) => migrateDatabase(database, [INITIAL_SCHEMA, upgrade]);
  const database = await killBeforeCommit(device.services, 0, upgradeDatabase);

  await upgradeDatabase(database);
  await launchAndSync(device.services, database, ["cart", "projects"]);

  expect(await fetchServerData(user)).toEqual({ quantities: [7], projectNames: ["Office"] });
});
