import { parseScanCode, parseShippingLabel } from "./parseScanCode";

const GS = "\u001d";

const findValue = (text, kind) => parseScanCode(text).find((candidate) => candidate.kind === kind)?.value;

describe("GTIN", () => {
  test.each([
    ["an EAN-13", "2000001500019", "02000001500019"],
    ["an EAN-8", "20123451", "00000020123451"],
    ["a UPC-A", "212345678909", "00212345678909"],
    ["a UPC-A as 13 digits", "0212345678909", "00212345678909"],
    ["an ITF-14", "12000001500016", "12000001500016"],
    ["an EAN-8 with its symbology identifier", "]E420123451", "00000020123451"],
    ["an ITF-14 with its symbology identifier", "]I112000001500016", "12000001500016"],
  ])("%s is padded to 14 digits", (_, text, expected) => {
    expect(findValue(text, "gtin")).toBe(expected);
  });

  test.each([
    ["printed groups", "2 000001 500019"],
    ["a scanner's frame characters", "\u00022000001500019\u0003\r\n"],
    ["an EAN-13 with its symbology identifier", "]E02000001500019"],
    ["an EAN-13 with an add-on", "]E3200000150001951299"],
    ["an EAN-13 with a composite component", "]E02000001500019|]e010A27"],
    ["a bracketed element string", "(01)02000001500019(10)A27"],
    ["a bracketed element string with spaces", "(21) 0815 (01) 0 2000001 50001 9"],
    ["square brackets", "[10]A27[01]02000001500019"],
    ["a raw element string", "01020000015000191728013110A27"],
    ["a leading separator", `${GS}0102000001500019`],
    ["a separator after a predefined length", `]C10102000001500019${GS}10A27${GS}`],
    ["AI 01 after a variable length", `]d210A27${GS}0102000001500019`],
    ["AI 01 after predefined lengths", "]Q3" + "00320000010000000012" + "11270108" + "3103000750" + "0102000001500019"],
    ["a typed separator", "10A27<GS>0102000001500019"],
    ["an element string with a composite component", "]e00102000001500019|]e010A27"],
    ["a Digital Link", "https://id.example.com/01/02000001500019"],
    ["a Digital Link with a stem and qualifiers", "https://example.com/2027/01/x/01/02000001500019/10/A27?17=280131#a"],
    ["a Digital Link in upper case", "]Q1HTTPS://EXAMPLE.COM:8443/01/02000001500019/"],
    ["a Digital Link with an ECI escape sequence", "]Q2\\000026https://example.com/01/02000001500019"],
    ["a Digital Link with AI 01 in its query", "https://example.com/8004/2000001A7?10=A27&01=02000001500019"],
    ["a legacy Digital Link", "http://example.com/gtin/2000001500019/lot/A27"],
  ])("is read from %s", (_, text) => {
    expect(findValue(text, "gtin")).toBe("02000001500019");
  });

  test.each([
    ["a wrong check digit", "2000001500018"],
    ["11 digits", "20000015009"],
    ["a wrong check digit in AI 01", "(01)02000001500018"],
    ["12 digits in AI 01", "(01)212345678909"],
    ["15 digits in AI 01", "01020000015000197"],
    ["a serial number that resembles AI 01", "]C1210102000001500019"],
    ["the contents of a logistic unit", "(02)02000001500019(37)12"],
    ["a Digital Link of a location", "https://example.com/414/2000001500019"],
    ["a URL fragment", "https://example.com/#/01/02000001500019"],
    ["a scheme other than HTTP", "ftp://example.com/01/02000001500019"],
  ])("is not read from %s", (_, text) => {
    expect(findValue(text, "gtin")).toBeUndefined();
  });

  test("is looked up before the article number with the same digits", () => {
    expect(parseScanCode("20123451")).toEqual([
      { kind: "gtin", value: "00000020123451" },
      { kind: "articleNo", value: "20123451" },
    ]);
  });
});

describe("article number", () => {
  test.each([
    ["lower case", " dl-150-830-wh\n", "DL-150-830-WH"],
    ["repeated spaces", "t8   13.5/840", "T8 13.5/840"],
    ["digits", "079001", "079001"],
    ["digits that start like AI 240", "240815", "240815"],
    ["a Code 128 with its symbology identifier", "]C0DL-150-830-WH", "DL-150-830-WH"],
    ["a product URL", "https://example.com/p/DL-150-830-WH/?utm_source=label#top", "DL-150-830-WH"],
    ["a percent-encoded product URL", "https://example.com/p/T8%2013.5%2F840", "T8 13.5/840"],
    ["an app link", "luxkontor://p/DL-150-830-WH", "DL-150-830-WH"],
  ])("is read from %s", (_, text, expected) => {
    expect(parseScanCode(text)).toEqual([{ kind: "articleNo", value: expected }]);
  });

  test("is read from AI 240", () => {
    expect(findValue("]C10102099999999998240DL-150-830-WH", "articleNo")).toBe("DL-150-830-WH");
  });
});

test.each([
  "https://eprel.ec.europa.eu/qr/9200600",
  "HTTPS://EPREL.EC.EUROPA.EU/QR/9200600/",
  "https://eprel.ec.europa.eu/screen/product/lightsources/9200600?navigatingfrom=qr",
  "https://eprel.ec.europa.eu/labels/lightsources/Label_9200600_big_color.pdf",
  "https://eprel.ec.europa.eu/fiches/lightsources/Fiche_9200600_DE.pdf",
])("the EPREL ID is read from %s", (text) => {
  expect(parseScanCode(text)).toEqual([{ kind: "eprelId", value: "9200600" }]);
});

describe("a US-layout scanner on a German keyboard", () => {
  test.each([
    ["DLß150ß830ßWH", { kind: "articleNo", value: "DL-150-830-WH" }],
    ["ZLß20ßGY", { kind: "articleNo", value: "YL-20-GZ" }],
    [")01=02000001500019", { kind: "gtin", value: "02000001500019" }],
    ["+C10102000001500019", { kind: "gtin", value: "02000001500019" }],
    ["httpsÖ--eprel.ec.europa.eu-qr-9200600", { kind: "eprelId", value: "9200600" }],
  ])("types %s", (text, expected) => {
    expect(parseScanCode(text)).toContainEqual(expected);
  });

  test("is not assumed from Y or Z alone", () => {
    expect(parseScanCode("ZL-20")).toEqual([{ kind: "articleNo", value: "ZL-20" }]);
  });
});

test.each([
  ["empty text", ""],
  ["a symbology identifier alone", "]d2"],
  ["7,000 characters", "2000001500019".padEnd(7000)],
  ["control characters", "DL-150\u0000\u0007-830-WH"],
  ["broken percent-encoding", "https://example.com/p/DL%E0%A4%A"],
  ["an unrelated URL", "https://example.com/contact"],
  ["an EPREL path on another host", "https://eprel.ec.europa.eu.example.com/qr/9200600"],
])("%s gives no candidate", (_, text) => {
  expect(parseScanCode(text)).toEqual([]);
});

describe("parseShippingLabel", () => {
  test("returns the contained GTIN and its count", () => {
    expect(parseShippingLabel(`]C102020000015000193724${GS}10A27`)).toEqual({ gtin: "02000001500019", count: 24 });
  });

  test.each(["(02)02000001500019", "(02)02000001500019(37)0", "(02)02000001500018(37)24"])("rejects %s", (text) => {
    expect(parseShippingLabel(text)).toBeNull();
  });
});
