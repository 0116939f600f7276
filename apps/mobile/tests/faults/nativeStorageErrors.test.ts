import { Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

import { openExpoDatabase } from "../../src/platform/sql/expoSqlDatabase";
import { addStorageErrorDetection } from "../../src/platform/storage/expoStorageErrors";
import { getErrorMessageKey } from "../../src/runtime/errorMessages";

jest.mock("expo-file-system", () => ({ Paths: {} }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

test.each([
  ["SQLite", "Error code 13: database or disk is full"],
  ["Android", "java.io.IOException: write failed: ENOSPC (No space left on device)"],
  ["iOS", "The file couldn’t be saved because there isn’t enough space."],
  ["iOS", "You can’t save the file “Office.csv” because the volume “Data” is out of space."],
  ["iOS", "Unable to download a file: The operation couldn’t be completed. No space left on device"],
])("the %s error %j is shown as full storage", (_, message) => {
  expect(getErrorMessageKey(new Error(message))).toBe("errors.storage_full");
});

describe.each([
  [4096, "errors.storage_full"],
  [1_000_000_000, "errors.unknown"],
  [null, "errors.unknown"],
])("with availableDiskSpace %s", (availableDiskSpace, expected) => {
  beforeEach(() => {
    Paths.availableDiskSpace = availableDiskSpace;
  });

  test(`an I/O error while opening the database is shown as ${expected}`, async () => {
    const execAsync = jest.fn().mockRejectedValue(new Error("Error code 10: disk I/O error"));
    openDatabaseAsync.mockResolvedValue({ execAsync });

    expect(await openExpoDatabase().catch(getErrorMessageKey)).toBe(expected);
  });

  test(`a localized file error is shown as ${expected}`, async () => {
    const writeTextFile = jest.fn().mockRejectedValue(new Error("Die Datei konnte nicht gesichert werden."));
    const files = addStorageErrorDetection({ writeTextFile });

    const write = files.writeTextFile({ directory: "exports", name: "Office.csv" }, "");

    expect(await write.catch(getErrorMessageKey)).toBe(expected);
  });
});
