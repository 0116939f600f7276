import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { server } from "../../../../tests/support/server";
import { readProductByArticleNo } from "./productDetails";
import { readCatalogSyncState, syncCatalog } from "./syncCatalog";

/** Returns a device whose connection was lost after the first of the sample catalog's two pages. */
async function createInterruptedDevice() {
  const device = await createTestDevice(server, { isSynced: false });
  const sendRequest = fetch;
  jest.spyOn(globalThis, "fetch").mockImplementationOnce(sendRequest).mockRejectedValueOnce(new TypeError("lost"));
  await expect(syncCatalog(device.context)).rejects.toMatchObject({ code: "offline" });
  return device;
}

afterEach(() => jest.restoreAllMocks());

test("the first page is readable before the download has finished", async () => {
  const { context } = await createInterruptedDevice();

  expect(await readProductByArticleNo(context, "DL-150-830-WH")).toMatchObject({ variant: { wattage: 14 } });
});

test("an interrupted download records its progress and no completion time", async () => {
  const { context } = await createInterruptedDevice();

  expect(await readCatalogSyncState(context)).toEqual({
    cursor: expect.any(String),
    downloadedCount: 250,
    remainingCount: expect.any(Number),
  });
});

test("an interrupted download resumes with the missing page", async () => {
  const { context, services } = await createInterruptedDevice();
  services.network.requests.length = 0;

  await syncCatalog(context);

  expect(services.network.requests).toEqual(["GET /catalog"]);
  expect(await readCatalogSyncState(context)).toEqual({ cursor: expect.any(String), completedAt: expect.any(String) });
});
