import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { createProduct, storeCatalog } from "../../../../tests/support/catalogFactory";
import { server } from "../../../../tests/support/server";
import { readFilterOptions, searchCatalog } from "./searchCatalog";

const DEFAULT_REQUEST = { text: "", filters: {}, sortOrder: "relevance", language: "de", limit: 1000 } as const;

let context;

async function findVariants(text, fields = {}) {
  return (await searchCatalog(context, { ...DEFAULT_REQUEST, text, ...fields })).variants;
}

async function findArticleNos(text, fields = {}) {
  return (await findVariants(text, fields)).map((variant) => variant.articleNo);
}

describe("in the sample catalog", () => {
  beforeAll(async () => {
    ({ context } = await createTestDevice(server, { user: await server.createUser() }));
  });

  test.each([
    ["strahler tero 150", "HB-150-850-BK"],
    ["150 arlo downlight", "DL-150-830-WH"],
    ["high bay tero 150", "HB-150-850-BK"],
    ["led-panel plano 625", "PN-625-840-WH"],
    ["vero 80 aussen", "BL-080-830-AN"],
    ["vero 80 AUSSEN", "BL-080-830-AN"],
    ["vero 80 Außen", "BL-080-830-AN"],
    ["plano 625 buero", "PN-625-840-WH"],
    ["plano 625 buro", "PN-625-840-WH"],
    ["plano 625 BÜRO", "PN-625-840-WH"],
    ["DL-150-840-WH", "DL-150-840-WH"],
    ["dl150840wh24", "DL-150-840-WH-24"],
    ["dl 150 840 w", "DL-150-840-WH"],
    ["150-827-wh-60", "DL-150-827-WH-60"],
    ["T8 13.5/840", "T8 13.5/840"],
    ["t813584", "T8 13.5/840"],
    ["2000001500019", "DL-150-830-WH"],
    ["12000001500016", "DL-150-830-WH"],
    ["046250016", "PN-625-840-WH"],
    ["downlight 3000k ip44 14w", "DL-150-830-WH"],
    ["arlo 14 Watt IP 44 4.000 K 24°", "DL-150-840-WH-24"],
    ["tubo 13,5w", "T8 13.5/840"],
    ["sono 150 weiß", "DS-150-830-WH"],
  ])("%s ranks %s first", async (text, expectedArticleNo) => {
    expect((await findArticleNos(text))[0]).toBe(expectedArticleNo);
  });

  test("a discontinued article is found only by its exact number", async () => {
    expect(await findArticleNos("DL-140-830")).toEqual([]);
    expect(await findArticleNos("DL-140-830-WH")).toEqual(["DL-140-830-WH"]);
  });

  test("without text, the categories are interleaved", async () => {
    const variants = await findVariants("", { limit: 3 });

    expect(variants.map((variant) => variant.nameEn.replace(/ \w+ \d+$/, ""))).toEqual([
      "Downlight",
      "LED panel",
      "Pendant",
    ]);
  });

  test("sorting by name compares numbers by value", async () => {
    const variants = await findVariants("arlo", { sortOrder: "name", limit: 3 });

    expect(variants.map((variant) => variant.nameDe)).toEqual([
      "Downlight Arlo 85",
      "Downlight Arlo 110",
      "Downlight Arlo 150",
    ]);
  });

  test("sorting by price agrees with the shown prices, which include valid and expired customer prices", async () => {
    const prices = (await findVariants("", { sortOrder: "price" })).map((variant) => variant.price.unitCents);

    expect(prices).toEqual(expect.arrayContaining([8000, 26800]));
    expect(prices).toEqual([...prices].sort((left, right) => left - right));
  });
});

describe("in an imported catalog", () => {
  const createCategory = (id, nameDe, parentId = null) => ({ id, parentId, nameDe, nameEn: nameDe, sort: 0 });
  const createRatedProduct = (value) => createProduct(value, { specs: { ipRating: { value, unit: null } } });

  beforeEach(async () => {
    ({ context } = await createTestDevice(server, { isSynced: false }));
  });

  test.each(['6"', "100%", "%", "*", "AND", "near*"])("%s is plain text", async (text) => {
    await storeCatalog(context, [createProduct("X", { nameEn: '6" spot and 100% near*' }), createProduct("Y")]);

    expect(await findArticleNos(text)).toEqual(["X"]);
  });

  test.each(['"', "'; --", "text:", "a OR b", "^x{y}", "abc\0def", "💡💡💡", "\ud83dabc", "ab ".repeat(66)])(
    "%j finds nothing and raises no error",
    async (text) => {
      await storeCatalog(context, [createProduct("X")]);

      expect(await findArticleNos(text)).toEqual([]);
    },
  );

  test.each([
    ["14w", ["A"]],
    ["4w", []],
    ["1,4 W", ["C"]],
  ])("the wattage %s does not match part of another wattage", async (text, expectedArticleNos) => {
    const wattages = Object.entries({ A: 14, B: 114, C: 1.4 });
    await storeCatalog(
      context,
      wattages.map(([id, value]) => createProduct(id, { specs: { wattage: { value, unit: "W" } } })),
    );

    expect(await findArticleNos(text)).toEqual(expectedArticleNos);
  });

  test("a match in the name ranks above one in the description", async () => {
    await storeCatalog(context, [
      createProduct("A", { descriptionDe: "Zubehör für Strahler" }),
      createProduct("B", { nameDe: "Wandstrahler" }),
    ]);

    expect(await findArticleNos("strahler")).toEqual(["B", "A"]);
  });

  test("an exact article number ranks above a match in the name", async () => {
    await storeCatalog(context, [createProduct("A", { nameDe: "Blende für 4711" }), createProduct("47.11")]);

    expect(await findArticleNos("4711")).toEqual(["47.11", "A"]);
  });

  test("a spec that the description mentions selects the variant that has it", async () => {
    const variants = [3000, 4000].map((kelvins) => ({
      articleNo: `A-${kelvins / 100}`,
      attributes: { colorTemperature: kelvins },
    }));
    await storeCatalog(context, [createProduct("A", { descriptionDe: "Mit 3000 K oder 4000 K." }, variants)]);

    expect(await findArticleNos("4000k")).toEqual(["A-40"]);
  });

  test.each([
    [{ minWattage: 15, colorTemperatures: [3000] }, []],
    [{ minWattage: 20, maxWattage: 20, colorTemperatures: [3000, 4000] }, ["A-2"]],
    [{ excludedArticleNos: ["A-1"] }, ["A-2"]],
    [{ maxWattage: 10, excludedArticleNos: ["A-1"] }, []],
  ])("one variant must satisfy all of %j", async (filters, expectedArticleNos) => {
    await storeCatalog(context, [
      createProduct("A", {}, [
        { articleNo: "A-1", attributes: { wattage: 10, colorTemperature: 3000 } },
        { articleNo: "A-2", attributes: { wattage: 20, colorTemperature: 4000 } },
      ]),
    ]);

    expect(await findArticleNos("", { filters })).toEqual(expectedArticleNos);
  });

  test("a minimum IP rating compares both digits", async () => {
    await storeCatalog(context, ["IP20", "IP44", "IP50", "IPX7", "IP65"].map(createRatedProduct));

    expect(await findArticleNos("", { filters: { minIpRating: "IP44" } })).toEqual(["IP44", "IP65"]);
  });

  test("the filter options leave out values that cannot be compared", async () => {
    const tunableProduct = createProduct("A", { specs: { colorTemperature: { value: "2700–6500", unit: "K" } } });
    await storeCatalog(context, [tunableProduct, ...["IP65", "ip 20", "offen"].map(createRatedProduct)]);

    expect(await readFilterOptions(context)).toEqual({ colorTemperatures: [], ipRatings: ["IP20", "IP65"] });
  });

  test("a filter option keeps the X of a rating that is untested against solids", async () => {
    await storeCatalog(context, [createRatedProduct("IPX4")]);

    expect((await readFilterOptions(context)).ipRatings).toEqual(["IPX4"]);
  });

  test("a category includes its subcategories, and the counts cover all categories", async () => {
    await storeCatalog(
      context,
      [createProduct("A", { categoryId: "paths" }), createProduct("B", { categoryId: "indoor" })],
      [
        createCategory("outdoor", "Außen"),
        createCategory("paths", "Wege", "outdoor"),
        createCategory("indoor", "Innen"),
      ],
    );

    expect(await searchCatalog(context, { ...DEFAULT_REQUEST, categoryId: "outdoor" })).toMatchObject({
      variants: [{ articleNo: "A" }],
      productCounts: { paths: 1, indoor: 1 },
    });
  });

  test("a product is found by the new name of its parent category only", async () => {
    await storeCatalog(
      context,
      [createProduct("A")],
      [createCategory("root", "Garten"), createCategory("category", "Wege", "root")],
    );

    await storeCatalog(context, [], [createCategory("root", "Terrasse")]);

    expect(await findArticleNos("terrasse")).toEqual(["A"]);
    expect(await findArticleNos("garten")).toEqual([]);
  });

  test("a renamed product is found by its new name and keeps its position", async () => {
    await storeCatalog(context, [createProduct("A"), createProduct("B")]);

    await storeCatalog(context, [createProduct("A", { nameDe: "Fluter" })]);

    expect(await findArticleNos("fluter")).toEqual(["A"]);
    expect(await findArticleNos("")).toEqual(["A", "B"]);
  });

  test("a variant whose EAN has changed is found by the new one only", async () => {
    await storeCatalog(context, [createProduct("A", {}, [{ articleNo: "A-1", ean: "2000001500019" }])]);

    await storeCatalog(context, [createProduct("A", {}, [{ articleNo: "A-1", ean: "2000046250016" }])]);

    expect(await findArticleNos("2000046250016")).toEqual(["A-1"]);
    expect(await findArticleNos("2000001500019")).toEqual([]);
  });

  test("a variant that moved to another product is listed once, under that product", async () => {
    await storeCatalog(context, [createProduct("A", {}, [{ articleNo: "MOVED-1" }])]);

    await storeCatalog(context, [createProduct("B", {}, [{ articleNo: "B-1" }, { articleNo: "MOVED-1" }])]);

    expect(await findVariants("moved")).toMatchObject([{ articleNo: "MOVED-1", productId: "B" }]);
  });
});
