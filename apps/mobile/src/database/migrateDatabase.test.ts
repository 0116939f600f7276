import { openNodeDatabase } from "../../../../dev/fakes/nodeSqlDatabase";
import { migrateDatabase } from "./migrateDatabase";

const FIRST_MIGRATION = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept');";

test("an upgrade applies only the new migration and keeps the data", async () => {
  const database = openNodeDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION]);

  await migrateDatabase(database, [FIRST_MIGRATION, "ALTER TABLE notes ADD COLUMN sort INTEGER DEFAULT 7"]);

  expect(await database.selectRows("SELECT * FROM notes")).toEqual([{ text: "kept", sort: 7 }]);
});

test("a migration that fails halfway changes nothing", async () => {
  const database = openNodeDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION]);

  await expect(migrateDatabase(database, [FIRST_MIGRATION, "DELETE FROM notes; INVALID"])).rejects.toThrow("syntax");

  expect(await database.selectRows("SELECT * FROM notes")).toEqual([{ text: "kept" }]);
});
