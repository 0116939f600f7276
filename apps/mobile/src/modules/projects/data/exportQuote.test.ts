import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { createProduct, storeCatalog } from "../../../../tests/support/catalogFactory";
import { addArticle, createOfficeProject, readHistoryTexts } from "../../../../tests/support/projects";
import { server } from "../../../../tests/support/server";
import { exportQuote } from "./exportQuote";
import { createProject, setProjectDetail, setProjectStatus } from "./projectEdits";
import { readQuoteDefaults } from "./quoteDefaults";
import { readProjectView } from "./readProjectView";

let context;
let projectId;

/** Returns the text of the shared file, including a byte order mark. A PDF is its HTML source. */
async function exportText(options = {}) {
  await exportQuote(context, { projectId, format: "pdf", language: "en", prices: "project", sender: "", ...options });
  return Buffer.from(await context.services.files.sharedFiles.at(-1).content.arrayBuffer()).toString();
}

describe("for an offline customer", () => {
  let projectCount = 0;

  beforeAll(async () => {
    ({ context } = await createTestDevice(server, { user: await server.createUser() }));
    context.services.network.setMode("offline");
  });

  beforeEach(async () => {
    projectId = await createOfficeProject(context, `Office ${++projectCount}`);
  });

  test("the PDF has the company, client, site, rooms, positions and totals", async () => {
    await setProjectDetail(context, { projectId, field: "site", text: "Quay 1" });

    const html = await exportText({ sender: "Volt GmbH" });

    const texts = html.split(/<[^>]*>/);
    expect(texts).toEqual(expect.arrayContaining(["Volt GmbH", "Muster GmbH", "Quay 1", "Date", "Corridor"]));
    expect(texts).toEqual(expect.arrayContaining(["1.1", "DL-150-830-WH", "€80.00", "Connected load 42\u00a0W"]));
    expect(texts).toEqual(expect.arrayContaining(["€331.00", "€62.89", "€393.89"]));
  });

  test.each(["pdf", "csv"])("a %s at list prices has no customer price", async (format) => {
    const text = await exportText({ format, prices: "list" });

    expect(text).toContain("300.00");
    expect(text).not.toMatch(/80\.00|240\.00|331\.00/);
  });

  test("the PDF has no internal notes", async () => {
    await setProjectDetail(context, { projectId, field: "notes", text: "Pays late" });

    expect(await exportText()).not.toContain("Pays late");
  });

  test.each([
    ["en", "DL-150-830-WH;Downlight Arlo 150;3;80.00;240.00\r\nPN-625-840-WH;LED panel Plano 625;2;45.50;91.00\r\n"],
    ["de", "DL-150-830-WH;Downlight Arlo 150;3;80,00;240,00\r\nPN-625-840-WH;LED-Panel Plano 625;2;45,50;91,00\r\n"],
  ])("the CSV in %s has a byte order mark and the language's decimal separator", async (language, expectedRows) => {
    expect(await exportText({ format: "csv", language })).toBe(
      `\ufeffarticleNo;name;qty;unitNet;lineNet\r\n${expectedRows}`,
    );
  });

  test("exporting a draft sets the status quoted and is logged", async () => {
    await exportText();

    expect((await readHistoryTexts(context, projectId)).slice(0, 2)).toEqual([
      "Status Draft → Quoted",
      "Quote exported as PDF",
    ]);
  });

  test("exporting an ordered project keeps its status", async () => {
    await setProjectStatus(context, { projectId, status: "ordered" });

    await exportText();

    expect((await readProjectView(context, projectId)).content.status).toBe("ordered");
  });

  test("the next export starts with the same prices and letterhead", async () => {
    await exportText({ prices: "list", sender: "Volt GmbH" });

    expect(await readQuoteDefaults(context)).toEqual({ prices: "list", sender: "Volt GmbH" });
  });

  test("a failed export leaves the project a draft", async () => {
    jest.spyOn(context.services.files, "writePdfFile").mockRejectedValueOnce(new Error("disk is full"));

    await expect(exportText()).rejects.toThrow("disk is full");
    expect((await readProjectView(context, projectId)).content.status).toBe("draft");
  });
});

describe("for a guest", () => {
  /** Creates a project whose name, client, site, room and product name equal text. */
  async function createProjectWithText(text) {
    ({ context } = await createTestDevice(server, { isSynced: false }));
    await storeCatalog(context, [createProduct("A-1", { nameEn: text })]);
    projectId = await createProject(context, { name: text, clientName: text });
    await setProjectDetail(context, { projectId, field: "site", text });
    await addArticle(context, projectId, "A-1", 1, text);
  }

  test("the PDF escapes every text", async () => {
    await createProjectWithText("<i>A & B</i>");

    const html = await exportText({ sender: "<i>A & B</i>" });

    expect(html).not.toContain("<i>");
    expect(html).toContain("<h1>&#60;i&#62;A &#38; B&#60;/i&#62;</h1>");
  });

  test.each([
    ['Spot 5"; white', '"Spot 5""; white"'],
    ["=1+1", `"'=1+1"`],
    ["+49", `"'+49"`],
    ["-20 °C", `"'-20 °C"`],
    ["@home", `"'@home"`],
    ["=1\n+1", `"'=1\n+1"`],
  ])("the CSV keeps %j as text", async (name, expectedCell) => {
    await createProjectWithText(name);

    expect(await exportText({ format: "csv" })).toContain(`\r\nA-1;${expectedCell};1;10.00;10.00\r\n`);
  });

  test("the file name has no path separator", async () => {
    await createProjectWithText("../Büro 2. OG");

    await exportText({ language: "de" });

    expect(context.services.files.sharedFiles[0].name).toMatch(/^Angebot-Büro-2-OG-\d{4}-\d\d-\d\d\.pdf$/);
  });
});
