import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { server } from "../../../../tests/support/server";
import { readProductByArticleNo } from "../../products/data/productDetails";
import { isDatasheetCached, openDatasheet } from "./datasheets";

let context;
let services;
let datasheet;

async function readDatasheet(articleNo) {
  return { url: (await readProductByArticleNo(context, articleNo)).datasheetUrl, title: "Arlo" };
}

beforeEach(async () => {
  ({ context, services } = await createTestDevice(server));
  datasheet = await readDatasheet("DL-150-830-WH");
});

test("a datasheet opens offline after it has been opened once", async () => {
  await openDatasheet(context, datasheet);
  services.network.setMode("offline");

  await openDatasheet(context, datasheet);

  expect(await services.files.viewedFiles[1].content.slice(0, 5).text()).toBe("%PDF-");
});

test("a datasheet with another URL is fetched again", async () => {
  await openDatasheet(context, datasheet);

  await openDatasheet(context, await readDatasheet("PN-625-840-WH"));

  expect(services.network.requests.filter((request) => request.endsWith(".pdf"))).toHaveLength(2);
});

test("a failed download is not cached", async () => {
  const url = "/media/missing.pdf";

  await expect(openDatasheet(context, { url, title: "Arlo" })).rejects.toThrow("404");

  expect(await isDatasheetCached(context, url)).toBe(false);
});

test("the page of a captive portal is not cached as the datasheet", async () => {
  services.network.modeTrigger = { request: `GET ${datasheet.url}`, mode: "captivePortal" };

  await expect(openDatasheet(context, datasheet)).rejects.toMatchObject({ code: "unexpected_response" });

  expect(await isDatasheetCached(context, datasheet.url)).toBe(false);
});

test("a datasheet is downloaded again after a captive portal has answered its request", async () => {
  services.network.modeTrigger = { request: `GET ${datasheet.url}`, mode: "captivePortal" };
  await expect(openDatasheet(context, datasheet)).rejects.toThrow("is not a PDF");
  services.network.setMode("online");

  await openDatasheet(context, datasheet);

  expect(await services.files.viewedFiles[0].content.slice(0, 5).text()).toBe("%PDF-");
});
