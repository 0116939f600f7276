import { convertBarcodeEvent, convertPermission, convertZoomFactor } from "./expoCameraValues";

describe("convertBarcodeEvent", () => {
  test.each([
    ["data on iOS", { data: "2000001500019" }, "2000001500019"],
    ["raw on Android", { data: "0102000001500019", raw: "]C10102000001500019" }, "]C10102000001500019"],
    ["data when Android has no raw value", { data: "2000001500019", raw: "null" }, "2000001500019"],
  ])("reads %s", (_, event, expected) => {
    expect(convertBarcodeEvent(event).text).toBe(expected);
  });

  test.each([{ type: "qr" }, { type: "qr", data: "" }, { type: "qr", data: "null", raw: "null" }])(
    "ignores an event without data: %j",
    (event) => {
      expect(convertBarcodeEvent(event)).toBeNull();
    },
  );

  test.each([
    ["qr", true],
    ["datamatrix", true],
    ["ean13", false],
    ["code128", false],
  ])("sets hasErrorCorrection of %s to %s", (type, expected) => {
    expect(convertBarcodeEvent({ type, data: "A" }).hasErrorCorrection).toBe(expected);
  });

  test.each([
    [100, 40, { x: 60, y: 40 }],
    [100, 0, { x: 60, y: 20 }],
    [0, 0, null],
  ])("gives bounds of %i × %i the centre %j", (width, height, expected) => {
    const bounds = { origin: { x: 10, y: 20 }, size: { width, height } };

    expect(convertBarcodeEvent({ data: "A", bounds }).center).toEqual(expected);
  });
});

test.each([
  ["undetermined", true, "undetermined"],
  ["granted", true, "granted"],
  ["denied", true, "denied"],
  ["denied", false, "blocked"],
])("the status %s with canAskAgain %s is the permission %s", (status, canAskAgain, expected) => {
  expect(convertPermission({ status, canAskAgain })).toBe(expected);
});

test.each([
  [1, "ios", 0],
  [8, "ios", 0.5],
  [1, "android", 0],
  [2, "android", 0.25],
  [8, "android", 1],
])("the zoom factor %i on %s is the prop value %f", (zoomFactor, platform, expected) => {
  expect(convertZoomFactor(zoomFactor, platform)).toBeCloseTo(expected);
});
