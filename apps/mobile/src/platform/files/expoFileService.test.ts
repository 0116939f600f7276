import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { expoFileService } from "./expoFileService";

jest.mock("./embedFonts", () => ({}));
jest.mock("expo-print", () => ({}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  class FakeEntry {
    static existingUris = new Set();
    static downloadFileAsync = jest.fn();
    type = "application/pdf";

    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }

    get exists() {
      return FakeEntry.existingUris.has(this.uri);
    }

    create() {
      FakeEntry.existingUris.add(this.uri);
    }

    move(destination) {
      FakeEntry.existingUris.delete(this.uri);
      destination.create();
    }
  }
  Object.assign(FakeEntry.prototype, { canPreview: jest.fn(), preview: jest.fn() });
  return { Directory: FakeEntry, File: FakeEntry, Paths: { cache: { uri: "file:///cache" } } };
});

const DATASHEET_URL = "https://api.example.com/media/arlo.pdf";
const LOCATION = { directory: "datasheets", name: "arlo.pdf" };

afterEach(() => {
  jest.resetAllMocks();
  File.existingUris.clear();
});

test("a complete download creates the file", async () => {
  File.downloadFileAsync.mockImplementation(async (_url, file) => file.create());

  await expoFileService.downloadFile(DATASHEET_URL, LOCATION);

  expect(await expoFileService.hasFile(LOCATION)).toBe(true);
});

test("an interrupted download creates no file", async () => {
  File.downloadFileAsync.mockImplementation(async (_url, file) => {
    file.create();
    throw new Error("connection reset");
  });

  await expect(expoFileService.downloadFile(DATASHEET_URL, LOCATION)).rejects.toThrow("connection reset");

  expect(await expoFileService.hasFile(LOCATION)).toBe(false);
});

test("a file opens in the system viewer", async () => {
  File.prototype.canPreview.mockResolvedValue(true);

  await expoFileService.viewFile(LOCATION, "Arlo");

  expect(File.prototype.preview).toHaveBeenCalledWith({ title: "Arlo" });
});

test("without a viewer, a file opens in the share sheet", async () => {
  File.prototype.canPreview.mockResolvedValue(false);

  await expoFileService.viewFile(LOCATION, "Arlo");

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/datasheets/arlo.pdf", { mimeType: "application/pdf" });
});
