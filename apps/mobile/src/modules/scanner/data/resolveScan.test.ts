import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { DOWNLIGHT, UNKNOWN_EAN } from "../../../../../../dev/testing/seedValues";
import { createProduct, storeCatalog } from "../../../../tests/support/catalogFactory";
import { server } from "../../../../tests/support/server";
import { resolveScan } from "./resolveScan";

describe("with a synced catalog", () => {
  let device;

  beforeAll(async () => {
    device = await createTestDevice(server, { user: await server.createUser() });
    await storeCatalog(device.context, [
      createProduct("SP", {}, [{ articleNo: "SP-1" }, { articleNo: "SP-2", ean: "212345678909" }]),
      createProduct("20123451"),
      createProduct("WL", {}, [
        { articleNo: "WL-WH", eprelId: "77" },
        { articleNo: "WL-BK", eprelId: "77" },
        { articleNo: "WL-AL", eprelId: "77", active: false },
      ]),
    ]);
  });

  beforeEach(() => device.services.network.requests.splice(0));

  const resolveText = (text) => resolveScan(device.context, { text, isOnline: true });

  test.each([
    ["an EAN", "2000001500019", "DL-150-830-WH", 1],
    ["a GTIN as 12 digits", "212345678909", "SP-2", 1],
    ["the same GTIN as 13 digits", "0212345678909", "SP-2", 1],
    ["an article number in other case and spacing", "dl 150 830wh", "DL-150-830-WH", 1],
    ["an article number with a valid check digit", "20123451", "20123451", 1],
    ["the text of a US-layout scanner on a German keyboard", "DLß150ß830ßWH", "DL-150-830-WH", 1],
    ["a product URL", "https://example.com/p/T8%2013.5%2F840", "T8 13.5/840", 1],
    ["an energy label", "https://eprel.ec.europa.eu/qr/9200600", "LB-060-827-WH", 1],
    ["a carton GTIN", "12000001500016", "DL-150-830-WH", 6],
    ["a shipping label of 4 cartons", "(02)12000001500016(37)4", "DL-150-830-WH", 24],
    ["a shipping label above the quantity limit", "(02)12000001500016(37)5000", "DL-150-830-WH", 9999],
  ])("%s selects its variant without a request", async (_, text, articleNo, quantity) => {
    expect(await resolveText(text)).toMatchObject({ match: { variant: { articleNo }, quantity } });
    expect(device.services.network.requests).toEqual([]);
  });

  test("a match has the customer's price", async () => {
    const { match } = await resolveText(DOWNLIGHT.ean);

    expect(match.variant.price).toMatchObject({ unitCents: 8000, isCustomerPrice: true });
  });

  test("an energy label of several variants gives the active ones", async () => {
    expect(await resolveText("https://eprel.ec.europa.eu/qr/77")).toMatchObject({
      kind: "ambiguous",
      variants: [{ articleNo: "WL-BK" }, { articleNo: "WL-WH" }],
    });
  });

  test("an unknown URL causes a sync and is not fetched", async () => {
    const result = await resolveText(`${server.apiUrl}/p/XR-200`);

    expect(result).toMatchObject({ kind: "miss", isPending: false });
    expect(device.services.network.requests.sort()).toEqual(["GET /catalog", "GET /prices"]);
  });

  test("text that identifies nothing causes no sync", async () => {
    expect(await resolveText("https://example.com/contact")).toMatchObject({ kind: "miss", isPending: false });
    expect(device.services.network.requests).toEqual([]);
  });

  test.each([
    ["the app", "luxkontor:/"],
    ["the server", server.apiUrl],
  ])("a share link of %s gives its token", async (_, origin) => {
    expect(await resolveText(`${origin}/s/aB3_x-9`)).toEqual({ kind: "sharedProject", token: "aB3_x-9" });
  });

  test("a share path on another host is a miss", async () => {
    expect(await resolveText("https://example.com/s/aB3_x-9")).toMatchObject({ kind: "miss" });
  });
});

describe("with an outdated catalog", () => {
  test("a miss while online is found after a sync", async () => {
    const { context } = await createTestDevice(server, { isSynced: false });

    const { match } = await resolveScan(context, { text: DOWNLIGHT.ean, isOnline: true });

    expect(match.variant.articleNo).toBe("DL-150-830-WH");
  });

  test("a miss while offline is pending and sends no request", async () => {
    const { context, services } = await createTestDevice(server, { isSynced: false });

    const result = await resolveScan(context, { text: UNKNOWN_EAN, isOnline: false });

    expect(result).toEqual({ kind: "miss", text: "2099999999998", isPending: true });
    expect(services.network.requests).toEqual([]);
  });

  test.each(["offline", "captivePortal"])("a miss is pending when the sync fails in the mode %s", async (mode) => {
    const { context, services } = await createTestDevice(server, { isSynced: false });
    services.network.setMode(mode);

    const result = await resolveScan(context, { text: DOWNLIGHT.ean, isOnline: true });

    expect(result).toMatchObject({ kind: "miss", isPending: true });
  });
});
